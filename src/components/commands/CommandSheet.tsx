import {useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {
  isUnlockingAction,
  parseUnlockMinutes,
  type CommandDraft,
} from '../../domain/commands';
import {useServerTime} from '../../hooks/useServerTime';
import {formatNameList} from '../../i18n/nameList';
import {useFormatter} from '../../i18n/useFormatter';
import {useSendCommand} from '../../queries/commands';
import {useIsOnline} from '../../session/connectionHooks';
import {colors} from '../../theme';
import {AppText, ConfirmationSheet, Panel} from '../common';
import {ACTION_ICONS} from './actionIcons';
import {ControlNotice} from './ControlNotice';
import {DurationPicker} from './DurationPicker';

const DEFAULT_DURATION_TEXT = '15';
const MAX_LISTED_NAME_COUNT = 12;

type Props = PropsWithChildren<{
  /** Null hides the sheet. */
  draft: CommandDraft | null;
  onClose: () => void;
  onSent?: (commandId: string) => void;
  isConfirmDisabled?: boolean;
}>;

/** Asks for confirmation, then sends the command. Every door, floor and partition command goes through it. */
export function CommandSheet({
  draft,
  onClose,
  onSent,
  isConfirmDisabled,
  children,
}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const sendCommand = useSendCommand();
  const [durationText, setDurationText] = useState(DEFAULT_DURATION_TEXT);
  const isTimed = draft?.action === 'unlockTimed';
  const durationMinutes = isTimed
    ? parseUnlockMinutes(durationText)
    : undefined;
  const confirmation = useConfirmationContent(draft, durationMinutes);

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
        isConfirmDisabled ||
        !isOnline ||
        (isTimed && durationMinutes === undefined)
      }
      onConfirm={confirmCommand}
      onClose={closeSheet}
    >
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
      {!isOnline && <ControlNotice reason="offline" />}
    </ConfirmationSheet>
  );
}

function useConfirmationContent(
  draft: CommandDraft | null,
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
        message: t('commands.duration.consequence', {
          time: formatTime(serverTime + durationMinutes * 60_000),
        }),
        confirmLabel: t('commands.duration.confirm', {count: durationMinutes}),
      };
}
