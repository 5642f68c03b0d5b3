import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CommandAction} from '../../domain/commands';
import {
  useIsLargeText,
  useIsNarrowWindow,
  useIsShortWindow,
} from '../../hooks/useLayout';
import {spacing} from '../../theme';
import {ACTION_ICONS} from '../commands';
import {Button} from '../common';

const MODE_ACTIONS: CommandAction[] = [
  'lock',
  'unlock',
  'unlockTimed',
  'returnToSchedule',
];

type Props = {
  /** For several doors: lower buttons, and no momentary unlock. */
  isCompact?: boolean;
  primaryAction?: CommandAction;
  pendingAction?: CommandAction;
  isActionAvailable: (action: CommandAction) => boolean;
  onChoose: (action: CommandAction) => void;
};

/** A pending action leaves the others enabled, so that Lock never waits for an Unlock. */
export function DoorActionGrid({
  isCompact,
  primaryAction,
  pendingAction,
  isActionAvailable,
  onChoose,
}: Props) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowWindow();
  const cellStyle = useIsShortWindow() ? styles.contentWidth : styles.halfWidth;
  const actions: CommandAction[] = isCompact
    ? MODE_ACTIONS
    : ['unlockMomentary', ...MODE_ACTIONS];

  return (
    <View style={styles.grid}>
      {actions.map(action => {
        const isMomentary = action === 'unlockMomentary';
        const isBusy = action === pendingAction;
        const hasIcon =
          isMomentary || (!isNarrow && action !== 'returnToSchedule');
        return (
          <Button
            key={action}
            label={t(
              `commands.actions.${action}.${isBusy ? 'pending' : 'label'}`,
            )}
            icon={hasIcon ? ACTION_ICONS[action] : undefined}
            variant={action === primaryAction ? 'primary' : 'secondary'}
            isCompact={isCompact}
            isBusy={isBusy}
            isDisabled={!isActionAvailable(action)}
            onPress={() => onChoose(action)}
            style={isLargeText || isMomentary ? styles.fullWidth : cellStyle}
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
