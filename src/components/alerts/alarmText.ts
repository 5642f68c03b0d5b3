import type {TFunction} from 'i18next';
import type {SecurityEvent} from '../../api/events';
import {joinDetails} from '../../utils/text';
import {getEventTitle} from '../events/eventPresentation';

/** Lintel's lock screen shows this text too, so it names no cardholder. */
export function describeAlarms(
  t: TFunction,
  topAlarm: SecurityEvent,
  alarmCount: number,
) {
  return {
    title: t('alerts.banner', {count: alarmCount}),
    subtitle: joinDetails(getEventTitle(t, topAlarm), topAlarm.message),
  };
}
