import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {AlarmMute} from '../../api/alarms';
import type {EventType} from '../../api/events';
import {
  DEFAULT_MUTE_DURATION_MINUTES,
  MUTE_DURATIONS_MINUTES,
  type MuteTarget,
} from '../../domain/alarmMutes';
import {MAX_MUTE_REASON_LENGTH} from '../../generated/alarmMutes';
import {useServerTime} from '../../hooks/useServerTime';
import {useFormatter} from '../../i18n/useFormatter';
import {useActiveMutes, useMuteAlarms} from '../../queries/alarmMutes';
import {findEarlierResult} from '../../queries/useWrite';
import {useIsOnline} from '../../session/connectionHooks';
import {useToastStore} from '../../stores';
import {
  Banner,
  Chip,
  ChipGroup,
  ConfirmationSheet,
  ErrorBanner,
  Field,
  TextField,
} from '../common';
import {useCommentDraft} from '../events/useCommentDraft';
import {describeDuration, formatAlarmTime} from './alarmText';

type Props = {
  draftKey: string;
  /** Null while the sheet is closed. */
  target: MuteTarget | null;
  onClose: () => void;
};

export function MuteSheet({draftKey, target, onClose}: Props) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const isOnline = useIsOnline();
  const now = useServerTime();
  const showToast = useToastStore(state => state.showToast);
  const write = useMuteAlarms(draftKey);
  const [chosenType, setChosenType] = useState<EventType>();
  const [durationMinutes, setDurationMinutes] = useState(
    DEFAULT_MUTE_DURATION_MINUTES,
  );
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const draft = useCommentDraft(draftKey, target?.sourceId);
  const reason = draft.comment.trim();
  const type = chosenType ?? target?.types[0];
  const sourceMutes = useActiveMutes(target?.sourceId);
  // The socket can deliver the operator's own mute before its response.
  const existingMute =
    write.isPending || write.isSuccess
      ? undefined
      : sourceMutes.find(mute => mute.type === type);
  const formatEnd = (time: string | number) => formatAlarmTime(formatter, time);

  function closeSheet() {
    write.reset();
    setChosenType(undefined);
    setDurationMinutes(DEFAULT_MUTE_DURATION_MINUTES);
    setWasSubmitted(false);
    onClose();
  }

  function finishMute({endsAt}: AlarmMute) {
    showToast(t('alarms.mute.success', {time: formatEnd(endsAt)}));
    draft.clearComment();
    closeSheet();
  }

  function submitForm() {
    setWasSubmitted(true);
    if (target && type && reason !== '') {
      write.mutate(
        {sourceId: target.sourceId, type, durationMinutes, reason},
        {onSuccess: finishMute},
      );
    }
  }

  return (
    <ConfirmationSheet
      isVisible={target !== null}
      // Closing during the request would hide its failure.
      onClose={() => !write.isPending && closeSheet()}
      icon="bellOff"
      tone="warning"
      title={t('alarms.mute.title', {source: target?.sourceName})}
      message={[
        target?.types.length === 1 && t(`events.types.${target.types[0]}`),
        t('alarms.mute.consequence'),
      ]
        .filter(Boolean)
        .join('\n')}
      confirmLabel={t('alarms.mute.confirm', {
        time: formatEnd(now + durationMinutes * 60_000),
      })}
      isBusy={write.isPending}
      isConfirmDisabled={!isOnline}
      onConfirm={submitForm}
    >
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloudOff"
          title={t('events.sheet.offline.title')}
          message={t('alarms.mute.offline')}
        />
      )}
      {isOnline && write.error && !findEarlierResult(write.error) && (
        <ErrorBanner error={write.error} />
      )}
      {existingMute && (
        <Banner
          tone="open"
          icon="bellOff"
          title={t('alarms.mute.existing', {
            name: existingMute.operatorName,
            time: formatEnd(existingMute.endsAt),
          })}
          message={t('alarms.mute.replacesExisting')}
        />
      )}
      {target && target.types.length > 1 && (
        <Field label={t('alarms.mute.type')}>
          <ChipGroup>
            {target.types.map(option => (
              <Chip
                key={option}
                label={t(`events.types.${option}`)}
                isSelected={option === type}
                onPress={() => setChosenType(option)}
              />
            ))}
          </ChipGroup>
        </Field>
      )}
      <Field label={t('alarms.mute.duration')}>
        <ChipGroup>
          {MUTE_DURATIONS_MINUTES.map(option => (
            <Chip
              key={option}
              label={describeDuration(t, option)}
              isSelected={option === durationMinutes}
              onPress={() => setDurationMinutes(option)}
            />
          ))}
        </ChipGroup>
      </Field>
      <TextField
        label={t('alarms.mute.reason')}
        placeholder={t('alarms.mute.reasonExample')}
        error={
          wasSubmitted && reason === ''
            ? t('alarms.mute.reasonRequired')
            : undefined
        }
        value={draft.comment}
        onChangeText={draft.setComment}
        maxLength={MAX_MUTE_REASON_LENGTH}
        enterKeyHint="done"
      />
    </ConfirmationSheet>
  );
}
