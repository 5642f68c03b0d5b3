import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/apiError';
import {
  useAcknowledgeAlarm,
  useCommentOnAlarm,
  useEvent,
} from '../../queries/events';
import {useToastStore} from '../../stores';
import {useCommentDraft} from './useCommentDraft';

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
  const {comment, setComment, clearComment} = useCommentDraft(
    draftKey,
    eventId,
  );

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
    // `comment` outlasts the sheet, so its idempotency key must too.
    commentWrite.clearError();
    onClose();
  }

  function finishWith(message: string) {
    showToast(message);
    clearComment();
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
            onSuccess: clearComment,
          });
        }
      },
    });
  }

  return {
    comment,
    setComment,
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
