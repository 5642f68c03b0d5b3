import {useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/apiError';
import type {SecurityEvent} from '../../api/events';
import {useFormatter} from '../../i18n/useFormatter';
import {useIsOnline} from '../../session/connectionHooks';
import {joinDetails} from '../../utils/text';
import {Banner, BottomSheet, Button, ButtonStack, ErrorBanner} from '../common';
import {CommentInput} from './CommentInput';
import {
  describeAcknowledgement,
  getEventIcon,
  getEventTitle,
  getPriorityTone,
} from './eventPresentation';
import {useAcknowledgementForm} from './useAcknowledgementForm';

type Props = {
  /** The alarm to acknowledge or comment on, or null while the sheet is closed. */
  event: SecurityEvent | null;
  onClose: () => void;
  /** For a second sheet on one screen. Defaults to the route's key. */
  draftKey?: string;
};

export function AcknowledgementSheet({event, onClose, draftKey}: Props) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {formatDay, formatTimeWithSeconds, getLocalDate} = formatter;
  const isOnline = useIsOnline();
  const routeKey = useRoute().key;
  const form = useAcknowledgementForm(draftKey ?? routeKey, event?.id, onClose);
  const {existingAcknowledgement, isCommentAdded, isPending, error} = form;

  if (!event) {
    return <BottomSheet isVisible={false} title="" onClose={onClose} />;
  }
  const isAcknowledged = existingAcknowledgement !== undefined;
  const hasNoInput = isAcknowledged && form.comment.trim() === '';
  return (
    <BottomSheet
      isVisible
      // Closing during the request would hide its failure.
      onClose={() => !isPending && form.closeSheet()}
      icon={getEventIcon(event)}
      tone={getPriorityTone(event.priority)}
      title={getEventTitle(t, event)}
      message={joinDetails(
        event.message,
        `${formatDay(getLocalDate(event.time))} ${formatTimeWithSeconds(event.time)}`,
      )}
      footer={
        <ButtonStack>
          {!isCommentAdded && (
            <Button
              label={t(
                isAcknowledged ? 'alarmComments.add' : 'events.sheet.confirm',
              )}
              icon={isAcknowledged ? 'add' : 'check'}
              isBusy={isPending}
              isDisabled={!isOnline || hasNoInput}
              onPress={form.submitForm}
            />
          )}
          <Button
            label={t(hasNoInput ? 'common.done' : 'common.cancel')}
            variant="secondary"
            isDisabled={isPending}
            onPress={form.closeSheet}
          />
        </ButtonStack>
      }
    >
      {existingAcknowledgement && (
        <Banner
          tone="open"
          icon="checkDouble"
          title={t('events.sheet.conflict', {
            name: existingAcknowledgement.ackBy,
          })}
          message={describeAcknowledgement(
            t,
            formatter,
            existingAcknowledgement,
          )}
        />
      )}
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloudOff"
          {...t('events.sheet.offline', {returnObjects: true})}
        />
      )}
      {isOnline && error && <SubmitErrorBanner error={error} />}
      {isCommentAdded ? (
        <Banner tone="secure" title={t('alarmComments.addedInstead')} />
      ) : (
        <CommentInput
          label={t(
            isAcknowledged ? 'alarmComments.label' : 'events.sheet.comment',
          )}
          value={form.comment}
          onChange={form.setComment}
        />
      )}
    </BottomSheet>
  );
}

function SubmitErrorBanner({error}: {error: Error}) {
  const {t} = useTranslation();
  return hasErrorCode(error, 'TOO_MANY_COMMENTS') ? (
    <Banner tone="critical" title={t('alarmComments.tooMany')} />
  ) : (
    <ErrorBanner error={error} />
  );
}
