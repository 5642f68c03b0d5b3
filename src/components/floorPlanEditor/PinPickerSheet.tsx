import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {FloorPlan, FloorPlanPin} from '../../api/floorPlans';
import {MAX_FLOOR_PLAN_PIN_COUNT} from '../../generated/floorPlanLimits';
import {matchesSearch} from '../../utils/text';
import {BottomSheet, IconBadge, ListRow} from '../common';
import {SearchableList} from '../layout';
import {ICON_BY_TARGET_TYPE, type PinTarget} from './usePinTargets';

type Props = {
  isVisible: boolean;
  targets: PinTarget[];
  pins: FloorPlanPin[];
  otherPlans: FloorPlan[];
  onPick: (target: PinTarget) => void;
  onClose: () => void;
};

/** Lists first what no plan shows yet. A target of this plan is listed too, so that its pin can be found by name. */
export function PinPickerSheet({
  targets,
  pins,
  otherPlans,
  onPick,
  ...sheetProps
}: Props) {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const pinnedIds = new Set(pins.map(pin => pin.targetId));
  const otherPlanNamesById = new Map(
    otherPlans.flatMap(other =>
      other.pins.map(pin => [pin.targetId, other.name] as const),
    ),
  );

  function getSectionKey({id}: PinTarget) {
    if (pinnedIds.has(id)) {
      return 'thisPlan';
    }
    return otherPlanNamesById.has(id) ? 'otherPlan' : 'noPlan';
  }

  const matchingTargets = targets.filter(
    ({name}) => search === '' || matchesSearch(name, search),
  );
  return (
    <BottomSheet
      {...sheetProps}
      title={t('floorPlans.editor.addPin')}
      hasOwnList
      onHidden={() => setSearch('')}
    >
      <SearchableList
        searchLabel={t('floorPlans.editor.search')}
        search={search}
        onChangeSearch={setSearch}
        sections={(['noPlan', 'otherPlan', 'thisPlan'] as const).map(key => ({
          key,
          title: t(`floorPlans.editor.sections.${key}`),
          items: matchingTargets.filter(
            target => getSectionKey(target) === key,
          ),
        }))}
        renderRow={target => (
          <ListRow
            title={target.name}
            subtitle={otherPlanNamesById.get(target.id)}
            leading={<IconBadge icon={ICON_BY_TARGET_TYPE[target.type]} />}
            isDisabled={
              pins.length >= MAX_FLOOR_PLAN_PIN_COUNT &&
              !pinnedIds.has(target.id)
            }
            onPress={() => {
              onPick(target);
              sheetProps.onClose();
            }}
          />
        )}
      />
    </BottomSheet>
  );
}
