import {useTranslation} from 'react-i18next';
import type {FloorPlan, FloorPlanPin} from '../../api/floorPlans';
import {needsAttention} from '../../domain/doors';
import {filterPinnedDoors} from '../../domain/floorPlans';
import {useDoors} from '../../queries/equipment';
import {useSelectedSite} from '../../queries/sites';
import {useIsOnline} from '../../session/connectionHooks';
import {colors} from '../../theme';
import {joinDetails} from '../../utils/text';
import {AppText} from '../common';
import {FloorPlanCanvas} from './FloorPlanCanvas';
import {LivePins} from './LivePins';
import {useViewport} from './useViewport';

type Props = {
  floorPlan: FloorPlan;
  maxHeight: number;
  selectedId?: string;
  /** Needs a stable identity. */
  onPressPin: (pin: FloorPlanPin, isSelected: boolean) => void;
};

/** A plan with its doors' states, and their summary in words. Give it a `key` per plan, which resets the zoom. */
export function LiveFloorPlan({
  floorPlan,
  maxHeight,
  selectedId,
  onPressPin,
}: Props) {
  const viewport = useViewport(floorPlan.image, maxHeight);
  return (
    <FloorPlanCanvas
      imageId={floorPlan.image.id}
      viewport={viewport}
      selectedPin={floorPlan.pins.find(pin => pin.targetId === selectedId)}
      caption={<FloorPlanSummary floorPlan={floorPlan} />}
    >
      <LivePins
        pins={floorPlan.pins}
        pinStyle={viewport.pinStyle}
        selectedId={selectedId}
        onPress={onPressPin}
      />
    </FloorPlanCanvas>
  );
}

function FloorPlanSummary({floorPlan}: {floorPlan: FloorPlan}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {sites} = useSelectedSite();
  const doors = filterPinnedDoors(useDoors().data ?? [], [floorPlan]);
  const attentionCount = doors.filter(needsAttention).length;
  const siteName = sites.find(({id}) => id === floorPlan.siteId)?.name;

  return (
    <>
      <AppText variant="labelStrong">
        {joinDetails(
          floorPlan.name,
          sites.length > 1 && siteName !== floorPlan.name && siteName,
        )}
      </AppText>
      <AppText
        variant="caption"
        color={
          isOnline && attentionCount > 0
            ? colors.statusWarning
            : colors.foregroundSecondary
        }
      >
        {joinDetails(
          t('doors.doorCount', {count: doors.length}),
          attentionCount > 0 &&
            t('floorPlans.attentionCount', {count: attentionCount}),
          !isOnline && t('doors.lastKnownState'),
        )}
      </AppText>
    </>
  );
}
