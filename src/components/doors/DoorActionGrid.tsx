import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {CommandAction} from '../../domain/commands';
import {useIsNarrowWindow, useIsShortWindow} from '../../hooks/useLayout';
import {spacing} from '../../theme';
import {ACTION_ICONS} from '../commands';
import {Button} from '../common';

const SECONDARY_ACTIONS: CommandAction[] = [
  'lock',
  'unlock',
  'unlockTimed',
  'returnToSchedule',
];

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

type Props = {
  /** For several doors: lower buttons, and no momentary unlock. */
  isCompact?: boolean;
  pendingAction?: CommandAction;
  isActionAvailable: (action: CommandAction) => boolean;
  onChoose: (action: CommandAction) => void;
};

/** A pending action leaves the others enabled, so that Lock never waits for an Unlock. */
export function DoorActionGrid({
  isCompact,
  pendingAction,
  isActionAvailable,
  onChoose,
}: Props) {
  const {t} = useTranslation();
  const hasTwoColumns =
    useWindowDimensions().fontScale <= MAX_TWO_COLUMN_FONT_SCALE;
  const isNarrow = useIsNarrowWindow();
  const secondaryStyle = useIsShortWindow()
    ? styles.contentWidth
    : styles.halfWidth;
  const actions: CommandAction[] = isCompact
    ? SECONDARY_ACTIONS
    : ['unlockMomentary', ...SECONDARY_ACTIONS];

  return (
    <View style={styles.grid}>
      {actions.map(action => {
        const isPrimary = action === 'unlockMomentary';
        const isBusy = action === pendingAction;
        const hasIcon =
          isPrimary || (!isNarrow && action !== 'returnToSchedule');
        return (
          <Button
            key={action}
            label={t(
              `commands.actions.${action}.${isBusy ? 'pending' : 'label'}`,
            )}
            icon={hasIcon ? ACTION_ICONS[action] : undefined}
            variant={isPrimary ? 'primary' : 'secondary'}
            isCompact={isCompact}
            isBusy={isBusy}
            isDisabled={!isActionAvailable(action)}
            onPress={() => onChoose(action)}
            style={
              hasTwoColumns && !isPrimary ? secondaryStyle : styles.fullWidth
            }
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  fullWidth: {width: '100%'},
  contentWidth: {flexGrow: 1},
  halfWidth: {flexGrow: 1, flexBasis: '40%', paddingHorizontal: spacing.xs},
});
