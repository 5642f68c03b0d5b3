import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {FloorPlanImage} from '../../api/floorPlans';
import {
  findFreePosition,
  movePin,
  type Position,
} from '../../domain/floorPlanForm';
import {useFloorPlans} from '../../queries/floorPlans';
import {colors, sizes} from '../../theme';
import {AppText, Button} from '../common';
import {FloorPlanCanvas, useMaxPlanHeight, useViewport} from '../floorPlans';
import {DraggablePin} from './DraggablePin';
import {PinControls} from './PinControls';
import {PinPickerSheet} from './PinPickerSheet';
import type {FloorPlanForm} from './useFloorPlanForm';
import {usePinTargets, type PinTarget} from './usePinTargets';

/** Leaves room for the name field and the pin's controls on a tablet. */
const MAX_PLAN_HEIGHT = 380;

type Props = {form: FloorPlanForm; image: FloorPlanImage; isDisabled: boolean};

export function PinEditor({form, image, isDisabled}: Props) {
  const {t} = useTranslation();
  const {pins, siteId} = form.values;
  const {getValues, setValue} = form.methods;
  const viewport = useViewport(
    image,
    Math.min(useMaxPlanHeight(), MAX_PLAN_HEIGHT),
  );
  const {targets, getTargetName} = usePinTargets(siteId);
  const {data: floorPlans = []} = useFloorPlans();
  const [selectedId, setSelectedId] = useState<string>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedPin = pins.find(pin => pin.targetId === selectedId);

  const handleMove = useCallback(
    (targetId: string, offset: Position) =>
      setValue('pins', movePin(getValues('pins'), targetId, offset)),
    [getValues, setValue],
  );

  function handlePick({id: targetId, type: targetType}: PinTarget) {
    const existingPin = pins.find(pin => pin.targetId === targetId);
    if (existingPin) {
      viewport.zoomTo(1, existingPin);
    } else {
      const position = findFreePosition(
        pins,
        viewport.getCenter(),
        viewport.convertToFractions({
          x: sizes.touchTarget,
          y: sizes.touchTarget,
        }),
      );
      setValue('pins', [...pins, {targetType, targetId, ...position}]);
    }
    setSelectedId(targetId);
  }

  return (
    <>
      <FloorPlanCanvas
        imageId={image.id}
        viewport={viewport}
        selectedPin={selectedPin}
        caption={
          <AppText variant="secondary" color={colors.foregroundSecondary}>
            {t(
              pins.length > 0
                ? 'floorPlans.editor.dragHint'
                : 'floorPlans.noPins',
            )}
          </AppText>
        }
      >
        {pins.map(pin => (
          <DraggablePin
            key={pin.targetId}
            pin={pin}
            name={getTargetName(pin.targetId)}
            pinStyle={viewport.pinStyle}
            convertToFractions={viewport.convertToFractions}
            isSelected={pin === selectedPin}
            isDisabled={isDisabled}
            onSelect={setSelectedId}
            onMove={handleMove}
          />
        ))}
      </FloorPlanCanvas>
      {selectedPin && (
        <PinControls
          pin={selectedPin}
          name={getTargetName(selectedPin.targetId)}
          isDisabled={isDisabled}
          onStep={offset =>
            handleMove(
              selectedPin.targetId,
              viewport.convertToFractions(offset),
            )
          }
          onRemove={() =>
            setValue(
              'pins',
              pins.filter(pin => pin !== selectedPin),
            )
          }
        />
      )}
      <Button
        variant="secondary"
        icon="add"
        label={t('floorPlans.editor.addPin')}
        isDisabled={isDisabled || targets.length === 0}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
      />
      <PinPickerSheet
        isVisible={isPickerOpen}
        targets={targets}
        pins={pins}
        otherPlans={floorPlans.filter(({id}) => id !== form.base.record?.id)}
        onPick={handlePick}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
