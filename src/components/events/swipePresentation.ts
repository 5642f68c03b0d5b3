import type {TFunction} from 'i18next';
import type {SecurityEvent} from '../../api/events';

export function isCardSwipe({type, cardNumber}: SecurityEvent): boolean {
  return (
    cardNumber !== null && (type === 'AccessGranted' || type === 'AccessDenied')
  );
}

/** The cardholder, or the number of a card that has none. */
export function getSwipePerson(t: TFunction, event: SecurityEvent): string {
  const {cardholderName, cardNumber} = event;
  return (
    cardholderName ??
    (cardNumber === null
      ? t('swipes.unknownPerson')
      : t('events.cardNumber', {cardNumber}))
  );
}

/** "card expired". Undefined for a grant, and for a denial without a known reason. */
export function getDenialReason(
  t: TFunction,
  {denialReason, details}: SecurityEvent,
): string | undefined {
  if (!denialReason || denialReason === 'other') {
    return undefined;
  }
  return details?.closureName
    ? t('events.closedDenial', {name: details.closureName})
    : t(`events.denialReasons.${denialReason}`);
}

/** "Granted" or "Denied, card expired" */
export function getSwipeResult(t: TFunction, event: SecurityEvent): string {
  if (event.type === 'AccessGranted') {
    return t('swipes.granted');
  }
  const reason = getDenialReason(t, event);
  return reason ? t('swipes.deniedWithReason', {reason}) : t('swipes.denied');
}
