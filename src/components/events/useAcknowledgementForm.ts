import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/apiError';
import {useOpenDraft, useRestoredDraft} from '../../hooks/useDraft';
import {
  useAcknowledgeAlarm,
  useCommentOnAlarm,
  useEvent,
} from '../../queries/events';
import {useToastStore} from '../../stores';

/** Acknowledges the alarm `eventId`. Once it is acknowledged, the text is saved as a further comment instead. */
export function useAcknowledgementForm(
  draftKey: string,
  eventId: string | undefined,
  onClose: () => void,
) {
  const {t} = useTranslation();
  const showToast = useToastStore(state => state.showToast);
  const acknowledgement = useAcknowledgeAlarm(eventId);
  const commentWrite = useCommentOnAlarm(eventId);
  const event = useEvent(eventId).data;

  // The draft is stored outside the sheet, so that a tap on the backdrop loses no text.
  const [draft, setDraft] = useState(useRestoredDraft(`comment:${draftKey}`));
  useOpenDraft(`comment:${draftKey}`, draft?.comment ? draft : undefined);
  const comment = draft && draft.eventId === eventId ? draft.comment : '';

  // The socket can deliver the operator's own acknowledgement before its response.
  const isOwn = acknowledgement.isUnconfirmed || acknowledgement.isSuccess;
  const existingAcknowledgement = hasErrorCode(
    acknowledgement.error,
    'ALREADY_ACKNOWLEDGED',
  )
    ? acknowledgement.error.problem
    : event?.acknowledged && !isOwn
      ? event
      : undefined;

  function closeSheet() {
    acknowledgement.reset();
    // `draft` outlasts the sheet, so its idempotency key must too.
    commentWrite.clearError();
    onClose();
  }

  function finishWith(message: string) {
    showToast(message);
    setDraft(undefined);
    closeSheet();
  }

  function submitForm() {
    if (existingAcknowledgement) {
      commentWrite.mutate(comment.trim(), {
        onSuccess: () => finishWith(t('alarmComments.added')),
      });
      return;
    }
    acknowledgement.mutate(comment, {
      onSuccess: () => finishWith(t('events.sheet.success')),
      onError(error) {
        // The sheet stays open, so that the operator sees who was first.
        if (hasErrorCode(error, 'ALREADY_ACKNOWLEDGED') && comment.trim()) {
          commentWrite.mutate(comment.trim(), {
            onSuccess: () => setDraft(undefined),
          });
        }
      },
    });
  }

  return {
    comment,
    setComment: (text: string) =>
      eventId !== undefined && setDraft({eventId, comment: text}),
    existingAcknowledgement,
    isCommentAdded: commentWrite.isSuccess,
    isPending: acknowledgement.isPending || commentWrite.isPending,
    error:
      commentWrite.error ??
      (hasErrorCode(acknowledgement.error, 'ALREADY_ACKNOWLEDGED')
        ? null
        : acknowledgement.error),
    submitForm,
    closeSheet,
  };
}
