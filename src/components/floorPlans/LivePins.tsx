import {memo, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {FloorPlanPin} from '../../api/floorPlans';
import {needsAttention, type Door} from '../../domain/doors';
import {useAreDoorsCurrent, useDoors} from '../../queries/equipment';
import {useCameras} from '../../queries/video';
import {useCameraFaultText} from '../video';
import {describeDoorState, getDoorAppearance} from './doorPresentation';
import {PinMarker, PinPosition} from './PinMarker';
import type {Viewport} from './useViewport';

type SharedProps = {
  pinStyle: Viewport['pinStyle'];
  /** Needs a stable identity, so that one door's update renders one pin. */
  onPress: (pin: FloorPlanPin, isSelected: boolean) => void;
};

type Props = SharedProps & {
  pins: FloorPlanPin[];
  selectedId: string | undefined;
};

/** The pins whose targets the operator may view, from top to bottom, which is the order that screen readers follow. */
export function LivePins({pins, selectedId, ...sharedProps}: Props) {
  const isCurrent = useAreDoorsCurrent();
  const {data: doors = []} = useDoors();
  const {data: cameras = [], isEnabled: canViewVideo} = useCameras();
  const doorsById = new Map(doors.map(door => [door.id, door]));
  const sortedPins = useMemo(
    () =>
      [...pins].sort(
        (first, second) => first.y - second.y || first.x - second.x,
      ),
    [pins],
  );

  return sortedPins.map(pin => {
    const {targetType, targetId} = pin;
    const pinProps = {...sharedProps, pin, isSelected: targetId === selectedId};
    if (targetType === 'camera') {
      const camera = canViewVideo && cameras.find(({id}) => id === targetId);
      return (
        camera && (
          <CameraPin
            key={targetId}
            name={camera.name}
            isCurrent={isCurrent}
            {...pinProps}
          />
        )
      );
    }
    const door = doorsById.get(targetId);
    return (
      door && (
        <DoorPin
          key={targetId}
          door={door}
          isCurrent={isCurrent}
          {...pinProps}
        />
      )
    );
  });
}

type PinProps = SharedProps & {pin: FloorPlanPin; isSelected: boolean};

const DoorPin = memo(
  ({
    pin,
    pinStyle,
    door,
    isCurrent,
    isSelected,
    onPress,
  }: PinProps & {door: Door; isCurrent: boolean}) => {
    const {t} = useTranslation();
    return (
      <PinPosition
        pin={pin}
        pinStyle={pinStyle}
        isRaised={isSelected || needsAttention(door)}
      >
        <PinMarker
          {...getDoorAppearance(door, isCurrent)}
          label={`${door.name}, ${describeDoorState(t, door, isCurrent)}`}
          isSelected={isSelected}
          hasHalo={needsAttention(door)}
          onPress={() => onPress(pin, isSelected)}
        />
      </PinPosition>
    );
  },
);

const CameraPin = memo(
  ({
    pin,
    pinStyle,
    name,
    isCurrent,
    isSelected,
    onPress,
  }: PinProps & {name: string; isCurrent: boolean}) => {
    const {t} = useTranslation();
    const faultText = useCameraFaultText(pin.targetId);
    return (
      <PinPosition pin={pin} pinStyle={pinStyle} isRaised={isSelected}>
        <PinMarker
          icon={faultText ? 'videoOff' : 'video'}
          tone={faultText && isCurrent ? 'warning' : 'neutral'}
          label={`${name}, ${faultText ?? t('floorPlans.camera')}`}
          isSelected={isSelected}
          onPress={() => onPress(pin, isSelected)}
        />
      </PinPosition>
    );
  },
);
