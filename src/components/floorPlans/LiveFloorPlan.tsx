import {useTranslation} from 'react-i18next';
import type {FloorPlan, FloorPlanPin} from '../../api/floorPlans';
import {needsAttention} from '../../domain/doors';
import {filterPinnedDoors} from '../../domain/floorPlans';
import {useIsScreenFocused} from '../../hooks/useIsOnScreen';
import {useAreDoorsCurrent, useDoors} from '../../queries/equipment';
import {useSelectedSite} from '../../queries/sites';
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
  // A hidden plan keeps its size and zoom, and does no work for a door update.
  const isFocused = useIsScreenFocused();
  return (
    <FloorPlanCanvas
      imageId={floorPlan.image.id}
      viewport={viewport}
      selectedPin={floorPlan.pins.find(pin => pin.targetId === selectedId)}
      caption={<FloorPlanSummary floorPlan={floorPlan} />}
    >
      {isFocused && (
        <LivePins
          pins={floorPlan.pins}
          pinStyle={viewport.pinStyle}
          selectedId={selectedId}
          onPress={onPressPin}
        />
      )}
    </FloorPlanCanvas>
  );
}

function FloorPlanSummary({floorPlan}: {floorPlan: FloorPlan}) {
  const {t} = useTranslation();
  const isCurrent = useAreDoorsCurrent();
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
          isCurrent && attentionCount > 0
            ? colors.statusWarning
            : colors.foregroundSecondary
        }
      >
        {joinDetails(
          t('doors.doorCount', {count: doors.length}),
          attentionCount > 0 &&
            t('floorPlans.attentionCount', {count: attentionCount}),
          !isCurrent && t('doors.lastKnownState'),
        )}
      </AppText>
    </>
  );
}
