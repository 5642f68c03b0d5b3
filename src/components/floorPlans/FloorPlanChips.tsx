import {useTranslation} from 'react-i18next';
import type {FloorPlan} from '../../api/floorPlans';
import type {Door} from '../../domain/doors';
import {filterPinnedDoors} from '../../domain/floorPlans';
import {useSelectedSite} from '../../queries/sites';
import {joinDetails} from '../../utils/text';
import {Chip, ChipRow} from '../common';
import {SiteChip} from '../sites';

type Props = {
  floorPlans: FloorPlan[];
  attentionDoors: Door[];
  selectedId: string;
  onSelect: (floorPlanId: string) => void;
};

/** Marks each plan with a door that needs attention, because only one plan is in view. */
export function FloorPlanChips({
  floorPlans,
  attentionDoors,
  selectedId,
  onSelect,
}: Props) {
  const {t} = useTranslation();
  const {site, sites} = useSelectedSite();

  function getLabel({id, name, siteId}: FloorPlan): string {
    const isAmbiguous = floorPlans.some(
      other => other.name === name && other.id !== id,
    );
    return joinDetails(
      name,
      isAmbiguous && sites.find(other => other.id === siteId)?.name,
    );
  }

  return (
    (site !== undefined || floorPlans.length > 1) && (
      <ChipRow isLastChipSelected={floorPlans.at(-1)?.id === selectedId}>
        {site && <SiteChip />}
        {floorPlans.map(floorPlan => {
          const label = getLabel(floorPlan);
          const count = filterPinnedDoors(attentionDoors, [floorPlan]).length;
          return (
            <Chip
              key={floorPlan.id}
              label={label}
              accessibilityLabel={
                count > 0
                  ? `${label}, ${t('floorPlans.attentionCount', {count})}`
                  : label
              }
              leadingIcon={count > 0 ? 'warning' : undefined}
              isSelected={floorPlan.id === selectedId}
              onPress={() => onSelect(floorPlan.id)}
            />
          );
        })}
      </ChipRow>
    )
  );
}
