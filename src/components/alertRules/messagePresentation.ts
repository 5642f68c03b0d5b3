import type {TFunction} from 'i18next';
import type {AlertDelivery, AlertMessage} from '../../api/alertRules';
import type {Tone} from '../../theme';
import {joinDetails} from '../../utils/text';
import {getEventTypeLabel} from '../events/eventPresentation';
import type {IconName} from '../icons';

type DeliveryState = AlertDelivery['status'] | 'retrying';
type MessageState = DeliveryState | 'partlySent';

export const APPEARANCE_BY_STATE: Record<
  MessageState,
  {icon: IconName; tone: Tone}
> = {
  sent: {icon: 'check', tone: 'secure'},
  pending: {icon: 'send', tone: 'open'},
  retrying: {icon: 'refresh', tone: 'warning'},
  partlySent: {icon: 'warning', tone: 'warning'},
  failed: {icon: 'alert', tone: 'critical'},
  canceled: {icon: 'close', tone: 'neutral'},
};

export function getDeliveryState({
  status,
  attemptCount,
}: AlertDelivery): DeliveryState {
  return status === 'pending' && attemptCount > 0 ? 'retrying' : status;
}

/** A message counts as sent only when none of its deliveries is open or has failed. */
export function getMessageState({deliveries}: AlertMessage): MessageState {
  const states = deliveries.map(getDeliveryState);
  if (states.includes('failed') && states.includes('sent')) {
    return 'partlySent';
  }
  return (
    (['retrying', 'pending', 'failed', 'sent'] as const).find(state =>
      states.includes(state),
    ) ?? 'canceled'
  );
}

/** "Door forced open" or "Summary: Door forced open · 39 events" */
export function getMessageTitle(
  t: TFunction,
  {kind, groups: [group], eventCount}: AlertMessage,
): string {
  return joinDetails(
    t(`alertRules.log.kinds.${kind}`, {
      event: group ? getEventTypeLabel(t, group.type) : '',
    }),
    eventCount > 1 && t('alertRules.log.eventCount', {count: eventCount}),
  );
}
