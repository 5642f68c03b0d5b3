import {useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {
  isUnlockingAction,
  parseUnlockMinutes,
  type CommandDraft,
} from '../../domain/commands';
import {
  getSettingAfterTimedUnlock,
  isAccessPoint,
  isActionApplicable,
  type CommandTarget,
} from '../../domain/commandTargets';
import {useServerTime} from '../../hooks/useServerTime';
import {formatNameList} from '../../i18n/nameList';
import {useFormatter} from '../../i18n/useFormatter';
import {useActionAvailability, useSendCommand} from '../../queries/commands';
import {useCommandTargets} from '../../queries/equipment';
import {useIsOnline} from '../../session/connectionHooks';
import {colors} from '../../theme';
import {AppText, ConfirmationSheet, Panel} from '../common';
import {ACTION_ICONS} from './actionIcons';
import {ControlNotice} from './ControlNotice';
import {DurationPicker} from './DurationPicker';
import {TargetChangeNotice} from './TargetChangeNotice';
import {useTargetChanges} from './useTargetChanges';

const DEFAULT_DURATION_TEXT = '15';
const MAX_LISTED_NAME_COUNT = 12;

type Props = PropsWithChildren<{
  /** Null hides the sheet. */
  draft: CommandDraft | null;
  onClose: () => void;
  onSent?: (commandId: string) => void;
}>;

/** Asks for confirmation, then sends the command. Every door, floor and partition command goes through it. */
export function CommandSheet({draft, onClose, onSent, children}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const sendCommand = useSendCommand();
  const [durationText, setDurationText] = useState(DEFAULT_DURATION_TEXT);
  const isTimed = draft?.action === 'unlockTimed';
  const durationMinutes = isTimed
    ? parseUnlockMinutes(durationText)
    : undefined;
  const targets = useCommandTargets(draft);
  const confirmation = useConfirmationContent(draft, targets, durationMinutes);
  const {changedTargets, isChangeRecent} = useTargetChanges(draft, targets);
  const {isUnlockBlocked} = useActionAvailability(
    targets.filter(isAccessPoint),
  );
  const isBlockedByLockdown =
    isUnlockBlocked && draft !== null && isUnlockingAction(draft.action);
  // Securing never waits for the operator to read a change.
  const isSecuring = draft?.action === 'lock' || draft?.action === 'setSecured';

  function closeSheet() {
    setDurationText(DEFAULT_DURATION_TEXT);
    onClose();
  }

  function confirmCommand() {
    if (draft) {
      const commandId = sendCommand({...draft, durationMinutes});
      closeSheet();
      onSent?.(commandId);
    }
  }

  return (
    <ConfirmationSheet
      {...confirmation}
      isVisible={draft !== null}
      isConfirmDisabled={
        !isOnline ||
        isBlockedByLockdown ||
        (isChangeRecent && !isSecuring) ||
        (draft !== null && !isActionApplicable(targets, draft.action)) ||
        (isTimed && durationMinutes === undefined)
      }
      onConfirm={confirmCommand}
      onClose={closeSheet}
    >
      <TargetChangeNotice targets={changedTargets} />
      {draft?.targetNames && (
        <Panel>
          <AppText color={colors.foregroundSecondary}>
            {formatNameList(t, draft.targetNames, MAX_LISTED_NAME_COUNT)}
          </AppText>
        </Panel>
      )}
      {children}
      {isTimed && (
        <DurationPicker text={durationText} onChangeText={setDurationText} />
      )}
      {isBlockedByLockdown && <ControlNotice reason="lockdown" />}
      {!isOnline && <ControlNotice reason="offline" />}
    </ConfirmationSheet>
  );
}

function useConfirmationContent(
  draft: CommandDraft | null,
  targets: CommandTarget[],
  durationMinutes: number | undefined,
) {
  const {t} = useTranslation();
  const {formatTime} = useFormatter();
  const serverTime = useServerTime();
  if (!draft) {
    return {title: '', confirmLabel: ''};
  }

  const {action, targetName} = draft;
  const content = {
    icon: ACTION_ICONS[action],
    tone: isUnlockingAction(action) || action === 'disarm' ? 'open' : 'secure',
    title: t(`commands.actions.${action}.question`, {target: targetName}),
    message: t(`commands.actions.${action}.consequence`),
    confirmLabel: t(`commands.actions.${action}.label`),
  } as const;
  return durationMinutes === undefined
    ? content
    : {
        ...content,
        message: t(
          `commands.duration.consequences.${getSettingAfterTimedUnlock(targets)}`,
          {
            time: formatTime(serverTime + durationMinutes * 60_000),
          },
        ),
        confirmLabel: t('commands.duration.confirm', {count: durationMinutes}),
      };
}
