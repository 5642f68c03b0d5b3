import {useTranslation} from 'react-i18next';
import type {AlertDelivery, AlertMessage} from '../../api/alertRules';
import {isMailRecipient} from '../../generated/emailAddress';
import {useFormatter} from '../../i18n/useFormatter';
import {useAlertChannels} from '../../queries/alertRules';
import {joinDetails} from '../../utils/text';
import {
  BottomSheet,
  IconBadge,
  ListRow,
  RowGroup,
  Section,
  StatusPill,
} from '../common';
import {getEventTypeLabel} from '../events/eventPresentation';
import {
  APPEARANCE_BY_STATE,
  getDeliveryState,
  getMessageTitle,
} from './messagePresentation';
import {getTargetName} from './ruleText';

type Props = {
  /** Undefined closes the sheet. */
  message: AlertMessage | undefined;
  onClose: () => void;
};

export function MessageSheet({message, onClose}: Props) {
  const {t} = useTranslation();
  const {formatTimeAndDate} = useFormatter();
  return (
    <BottomSheet
      isVisible={message !== undefined}
      title={message ? getMessageTitle(t, message) : ''}
      onClose={onClose}
    >
      <Section title={t('reports.recipients.label')}>
        <RowGroup>
          {message?.deliveries.map(delivery => (
            <DeliveryRow key={delivery.recipient} delivery={delivery} />
          ))}
        </RowGroup>
      </Section>
      {message && message.groups.length > 0 && (
        <Section title={t('alertRules.events.title')}>
          <RowGroup>
            {message.groups.map(group => (
              <ListRow
                key={group.lastEventId}
                title={getEventTypeLabel(t, group.type)}
                subtitle={joinDetails(
                  group.sourceName,
                  [
                    ...new Set(
                      [group.firstTime, group.lastTime].map(formatTimeAndDate),
                    ),
                  ].join(' – '),
                  group.eventCount > 1 &&
                    t('alertRules.log.eventCount', {count: group.eventCount}),
                  group.isLate && t('alertRules.log.late'),
                )}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </BottomSheet>
  );
}

function DeliveryRow({delivery}: {delivery: AlertDelivery}) {
  const {t} = useTranslation();
  const {formatTimeAndDate} = useFormatter();
  const webhooks = useAlertChannels().data?.webhooks ?? [];
  const {recipient, attemptCount, lastAttemptAt, cause, httpStatus} = delivery;
  const state = getDeliveryState(delivery);
  const {tone} = APPEARANCE_BY_STATE[state];
  return (
    <ListRow
      leading={
        <IconBadge
          icon={isMailRecipient(recipient) ? 'mail' : 'chat'}
          tone="neutral"
        />
      }
      title={getTargetName(recipient, webhooks)}
      subtitle={
        lastAttemptAt
          ? joinDetails(
              formatTimeAndDate(lastAttemptAt),
              attemptCount > 1 &&
                t('alertRules.log.attemptCount', {count: attemptCount}),
            )
          : undefined
      }
      note={
        cause
          ? joinDetails(
              t(`alertRules.causes.${cause}`),
              httpStatus !== null && `HTTP ${httpStatus}`,
            )
          : undefined
      }
      trailing={
        <StatusPill tone={tone} label={t(`alertRules.log.states.${state}`)} />
      }
    />
  );
}
