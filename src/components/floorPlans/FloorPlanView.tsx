import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import type {FloorPlan, FloorPlanPin} from '../../api/floorPlans';
import {listAttentionDoors} from '../../domain/doors';
import {filterPinnedDoors} from '../../domain/floorPlans';
import {useIsWideLayout} from '../../hooks/useLayout';
import type {DetailRoute} from '../../navigation/areaContext';
import {useDoors} from '../../queries/equipment';
import {colors} from '../../theme';
import {MutedAlarms} from '../alarms';
import {AppText} from '../common';
import {LiveFloorPlan} from './LiveFloorPlan';
import {CameraCard, DoorCard} from './PinCard';
import {getPinRoute} from './useOpenPin';

/** The height of what surrounds the plan: the header, the chips and the toolbar, and on a phone the tabs and the card. */
const RESERVED_HEIGHT = {wide: 330, narrow: 480};

type Props = {
  floorPlan: FloorPlan;
  /** Defaults to the most urgent door. */
  initialTargetId?: string;
  /** Needs a stable identity. */
  openDetail: (route: DetailRoute) => void;
};

/** A plan above the card of its selected pin. A second press opens the pin's target. Give it a `key` per plan. */
export function FloorPlanView({floorPlan, initialTargetId, openDetail}: Props) {
  const {t} = useTranslation();
  const maxHeight = useMaxPlanHeight();
  const {data: doors = []} = useDoors();
  const [selectedId, setSelectedId] = useState(initialTargetId);
  const handlePinPress = useCallback(
    (pin: FloorPlanPin, isSelected: boolean) =>
      isSelected ? openDetail(getPinRoute(pin)) : setSelectedId(pin.targetId),
    [openDetail],
  );

  const selectedPin = floorPlan.pins.find(pin => pin.targetId === selectedId);
  const [urgentDoor] = filterPinnedDoors(listAttentionDoors(doors), [
    floorPlan,
  ]);
  // Stored rather than derived, so that a later alarm does not replace the card during a press.
  if (!selectedPin && urgentDoor) {
    setSelectedId(urgentDoor.id);
  }

  const Card = selectedPin?.targetType === 'camera' ? CameraCard : DoorCard;
  return (
    <>
      <LiveFloorPlan
        floorPlan={floorPlan}
        maxHeight={maxHeight}
        selectedId={selectedId}
        onPressPin={handlePinPress}
      />
      {selectedPin ? (
        <Card
          key={selectedId}
          targetId={selectedPin.targetId}
          openDetail={openDetail}
        />
      ) : (
        <AppText
          variant="secondary"
          color={colors.foregroundTertiary}
          isCentered
        >
          {t(
            floorPlan.pins.length > 0 ? 'floorPlans.hint' : 'floorPlans.noPins',
          )}
        </AppText>
      )}
      {selectedPin?.targetType === 'door' && (
        <MutedAlarms sourceId={selectedPin.targetId} />
      )}
    </>
  );
}

export function useMaxPlanHeight(): number {
  const layout = useIsWideLayout() ? 'wide' : 'narrow';
  return useWindowDimensions().height - RESERVED_HEIGHT[layout];
}
