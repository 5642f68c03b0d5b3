import {memo, useRef, useState} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import type {FloorPlanPin} from '../../api/floorPlans';
import type {Position} from '../../domain/floorPlanForm';
import {PinMarker, PinPosition, type Viewport} from '../floorPlans';
import {ICON_BY_TARGET_TYPE} from './usePinTargets';

/** Below the viewport's threshold, so that a drag on a pin moves the pin and not the plan. */
const MIN_DRAG_DISTANCE = 3;
const NO_OFFSET = {x: 0, y: 0};

type Props = Pick<Viewport, 'pinStyle' | 'convertToFractions'> & {
  pin: FloorPlanPin;
  name: string;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: (targetId: string) => void;
  onMove: (targetId: string, offset: Position) => void;
};

/** Holds the offset during a drag, so that the form changes once, on release. */
export const DraggablePin = memo(
  ({
    pin,
    name,
    pinStyle,
    convertToFractions,
    isSelected,
    isDisabled,
    onSelect,
    onMove,
  }: Props) => {
    const [dragOffset, setDragOffset] = useState(NO_OFFSET);
    const originRef = useRef(NO_OFFSET);
    // Window coordinates, because the view's own coordinate system moves with the pin.
    const getOffset = ({
      absoluteX,
      absoluteY,
    }: {
      absoluteX: number;
      absoluteY: number;
    }) =>
      convertToFractions({
        x: absoluteX - originRef.current.x,
        y: absoluteY - originRef.current.y,
      });

    const gesture = usePanGesture({
      testID: `pinDrag:${pin.targetId}`,
      runOnJS: true,
      enabled: !isDisabled,
      minDistance: MIN_DRAG_DISTANCE,
      maxPointers: 1,
      onBegin({absoluteX, absoluteY}) {
        originRef.current = {x: absoluteX, y: absoluteY};
      },
      onActivate: () => onSelect(pin.targetId),
      onUpdate: event => setDragOffset(getOffset(event)),
      onDeactivate(event) {
        setDragOffset(NO_OFFSET);
        if (!event.canceled) {
          onMove(pin.targetId, getOffset(event));
        }
      },
    });

    return (
      <PinPosition
        pin={{...pin, x: pin.x + dragOffset.x, y: pin.y + dragOffset.y}}
        pinStyle={pinStyle}
        isRaised={isSelected}
      >
        <GestureDetector gesture={gesture}>
          <View collapsable={false}>
            <PinMarker
              icon={ICON_BY_TARGET_TYPE[pin.targetType]}
              tone="primary"
              label={name}
              isSelected={isSelected}
              onPress={() => onSelect(pin.targetId)}
            />
          </View>
        </GestureDetector>
      </PinPosition>
    );
  },
);
