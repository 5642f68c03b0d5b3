import {useTranslation} from 'react-i18next';
import type {AlarmGroup} from '../../api/alarms';
import {hasErrorCode} from '../../api/apiError';
import {useFormatter} from '../../i18n/useFormatter';
import {useAcknowledgeAlarmGroup} from '../../queries/alarmGroups';
import {useCommentOnAlarm} from '../../queries/events';
import {useIsOnline} from '../../session/connectionHooks';
import {useToastStore} from '../../stores';
import {joinDetails} from '../../utils/text';
import {Banner, ConfirmationSheet, ErrorBanner} from '../common';
import {CommentInput} from '../events/CommentInput';
import {
  describeAcknowledgement,
  getEventIcon,
  getEventTitle,
  getPriorityTone,
} from '../events/eventPresentation';
import {useCommentDraft} from '../events/useCommentDraft';
import {describeTimeSpan} from './alarmText';

type Props = {
  draftKey: string;
  /** Null while the sheet is closed. */
  group: AlarmGroup | null;
  onClose: () => void;
};

/** When a colleague was first, the comment can still be added to the group's latest alarm. */
export function GroupAcknowledgementSheet({draftKey, group, onClose}: Props) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const isOnline = useIsOnline();
  const showToast = useToastStore(state => state.showToast);
  const acknowledgement = useAcknowledgeAlarmGroup(group?.id);
  const commentWrite = useCommentOnAlarm(group?.latestAlarm.id);
  const {comment, setComment, clearComment} = useCommentDraft(
    draftKey,
    group?.id,
  );
  const conflict = hasErrorCode(acknowledgement.error, 'ALREADY_ACKNOWLEDGED')
    ? acknowledgement.error.problem
    : undefined;
  const write = conflict ? commentWrite : acknowledgement;

  function closeSheet() {
    acknowledgement.reset();
    commentWrite.reset();
    onClose();
  }

  function finishWith(message: string) {
    showToast(message);
    clearComment();
    closeSheet();
  }

  function submitForm() {
    if (conflict) {
      commentWrite.mutate(comment.trim(), {
        onSuccess: () => finishWith(t('alarmComments.added')),
      });
    } else if (group) {
      acknowledgement.mutate(
        {group, comment},
        {
          onSuccess: ({acknowledgedCount: count}) =>
            finishWith(t('alarms.acknowledged', {count})),
        },
      );
    }
  }

  return (
    <ConfirmationSheet
      isVisible={group !== null}
      // Closing during the request would hide its failure.
      onClose={() => !write.isPending && closeSheet()}
      icon={group ? getEventIcon(group.latestAlarm) : undefined}
      tone={getPriorityTone(group?.priority ?? 0)}
      title={group ? getEventTitle(t, group.latestAlarm) : ''}
      message={
        group
          ? joinDetails(group.sourceName, describeTimeSpan(t, formatter, group))
          : undefined
      }
      confirmLabel={
        conflict
          ? t('alarmComments.add')
          : t('alarms.confirm', {alarmCount: group?.count})
      }
      cancelLabel={conflict && t('common.done')}
      isBusy={write.isPending}
      isConfirmDisabled={!isOnline || (conflict && comment.trim() === '')}
      onConfirm={submitForm}
    >
      {conflict && (
        <Banner
          tone="open"
          icon="checkDouble"
          title={t('events.sheet.conflict', {name: conflict.ackBy})}
          message={describeAcknowledgement(t, formatter, conflict)}
        />
      )}
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloudOff"
          {...t('events.sheet.offline', {returnObjects: true})}
        />
      )}
      {isOnline && write.error && <ErrorBanner error={write.error} />}
      <CommentInput
        label={t(conflict ? 'alarmComments.label' : 'events.sheet.comment')}
        hint={conflict ? undefined : t('alarms.laterAlarmsStayOpen')}
        value={comment}
        onChange={setComment}
      />
    </ConfirmationSheet>
  );
}
