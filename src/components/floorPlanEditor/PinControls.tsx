import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {FloorPlanPin} from '../../api/floorPlans';
import type {Position} from '../../domain/floorPlanForm';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {colors, spacing} from '../../theme';
import {AppText, IconButton, Panel} from '../common';

const STEP_POINTS = 12;
const DIRECTIONS = [
  {name: 'left', icon: 'arrowLeft', offset: {x: -STEP_POINTS, y: 0}},
  {name: 'up', icon: 'arrowUp', offset: {x: 0, y: -STEP_POINTS}},
  {name: 'down', icon: 'arrowDown', offset: {x: 0, y: STEP_POINTS}},
  {name: 'right', icon: 'arrowRight', offset: {x: STEP_POINTS, y: 0}},
] as const;

type Props = {
  pin: FloorPlanPin;
  name: string;
  isDisabled: boolean;
  /** `offset` is in points on the screen, so a zoomed plan takes finer steps. */
  onStep: (offset: Position) => void;
  onRemove: () => void;
};

/** Moves the selected pin without a drag, and announces each new position. */
export function PinControls({pin, name, isDisabled, onStep, onRemove}: Props) {
  const {t} = useTranslation();
  const positionText = t('floorPlans.editor.position', {
    xPercent: Math.round(pin.x * 100),
    yPercent: Math.round(pin.y * 100),
  });
  useAnnouncement(`${name}, ${positionText}`);

  return (
    <Panel>
      <View accessible>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText
          variant="secondary"
          color={colors.foregroundSecondary}
          isTabular
        >
          {positionText}
        </AppText>
      </View>
      <View style={styles.buttons}>
        {DIRECTIONS.map(direction => (
          <IconButton
            key={direction.name}
            icon={direction.icon}
            label={t(`floorPlans.editor.move.${direction.name}`)}
            isDisabled={isDisabled}
            onPress={() => onStep(direction.offset)}
          />
        ))}
        <View style={styles.removal}>
          <IconButton
            icon="pinOff"
            label={t('floorPlans.editor.removePin')}
            isDisabled={isDisabled}
            onPress={onRemove}
          />
        </View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: spacing.sm},
  removal: {marginLeft: 'auto'},
});
