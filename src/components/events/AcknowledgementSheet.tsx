import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/apiError';
import type {SiteEvent} from '../../api/events';
import {MAX_COMMENT_LENGTH} from '../../domain/event';
import {useFormatter} from '../../i18n/useFormatter';
import {useAcknowledgeAlarm, useEvent} from '../../queries/events';
import {useIsOnline} from '../../session/connectionHooks';
import {useToastStore} from '../../stores';
import {joinDetails} from '../../utils/text';
import {
  Banner,
  BottomSheet,
  Button,
  ButtonStack,
  Chip,
  ChipGroup,
  ErrorBanner,
  TextField,
} from '../common';
import {
  describeAcknowledgement,
  getEventIcon,
  getEventTitle,
  getPriorityTone,
  type Acknowledgement,
} from './eventPresentation';

const QUICK_PHRASES = [
  'falseAlarm',
  'guardDispatched',
  'maintenance',
  'checked',
] as const;

type Props = {
  /** The alarm to acknowledge, or null while the sheet is closed. */
  event: SiteEvent | null;
  onClose: () => void;
};

export function AcknowledgementSheet({event, onClose}: Props) {
  const {t} = useTranslation();
  const {formatDay, formatTimeWithSeconds, getSiteDate} = useFormatter();
  const showToast = useToastStore(state => state.showToast);
  const isOnline = useIsOnline();
  const {mutate, reset, isPending, isUnconfirmed, isSuccess, error} =
    useAcknowledgeAlarm(event?.id);
  const currentEvent = useEvent(event?.id).data;

  // The draft outlives the sheet, so that a tap on the backdrop loses no text.
  const [draft, setDraft] = useState<{eventId?: string; comment: string}>({
    comment: '',
  });
  const comment = draft.eventId === event?.id ? draft.comment : '';
  const setComment = (text: string) =>
    setDraft({eventId: event?.id, comment: text});

  // The socket can deliver the operator's own acknowledgement before its response.
  const isSubmitted = isUnconfirmed || isSuccess;
  const conflict = hasErrorCode(error, 'ALREADY_ACKNOWLEDGED')
    ? error.problem
    : currentEvent?.acknowledged && !isSubmitted && currentEvent;

  function closeSheet() {
    reset();
    onClose();
  }

  function submitAcknowledgement() {
    mutate(comment, {
      onSuccess() {
        showToast(t('events.sheet.success'));
        closeSheet();
      },
    });
  }

  // Closing during the request would hide its failure.
  const requestClose = isPending ? () => {} : closeSheet;

  if (!event) {
    return <BottomSheet isVisible={false} title="" onClose={onClose} />;
  }
  return (
    <BottomSheet
      isVisible
      onClose={requestClose}
      icon={getEventIcon(event)}
      tone={getPriorityTone(event.priority)}
      title={getEventTitle(t, event)}
      message={joinDetails(
        event.message,
        `${formatDay(getSiteDate(event.time))} ${formatTimeWithSeconds(event.time)}`,
      )}
      footer={
        <ButtonStack>
          {!conflict && (
            <Button
              label={t('events.sheet.confirm')}
              icon="check"
              isBusy={isPending}
              isDisabled={!isOnline}
              onPress={submitAcknowledgement}
            />
          )}
          <Button
            label={t(conflict ? 'common.done' : 'common.cancel')}
            variant="secondary"
            isDisabled={isPending}
            onPress={closeSheet}
          />
        </ButtonStack>
      }
    >
      {conflict ? (
        <ConflictBanner {...conflict} />
      ) : (
        <>
          {!isOnline && (
            <Banner
              tone="warning"
              icon="cloudOff"
              {...t('events.sheet.offline', {returnObjects: true})}
            />
          )}
          {isOnline && error && <ErrorBanner error={error} />}
          <CommentInput value={comment} onChange={setComment} />
        </>
      )}
    </BottomSheet>
  );
}

function CommentInput({
  value,
  onChange,
}: {
  value: string;
  onChange: (comment: string) => void;
}) {
  const {t} = useTranslation();
  const phrases = QUICK_PHRASES.map(key => t(`events.sheet.phrases.${key}`));

  /** A phrase replaces another phrase, and is appended to typed text. */
  function selectPhrase(phrase: string) {
    if (value === phrase) {
      onChange('');
    } else if (value.trim() === '' || phrases.some(other => other === value)) {
      onChange(phrase);
    } else {
      onChange(`${value.trimEnd()} ${phrase}`.slice(0, MAX_COMMENT_LENGTH));
    }
  }

  return (
    <>
      <ChipGroup>
        {phrases.map(phrase => (
          <Chip
            key={phrase}
            label={phrase}
            isSelected={value === phrase}
            onPress={() => selectPhrase(phrase)}
          />
        ))}
      </ChipGroup>
      <TextField
        label={t('events.sheet.comment')}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_COMMENT_LENGTH}
        multiline
      />
    </>
  );
}

function ConflictBanner(acknowledgement: Acknowledgement) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  return (
    <Banner
      tone="open"
      icon="checkDouble"
      title={t('events.sheet.conflict', {name: acknowledgement.ackBy})}
      message={describeAcknowledgement(t, formatter, acknowledgement)}
    />
  );
}
