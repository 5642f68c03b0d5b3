import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {isAlarm, isMuted} from '../../domain/event';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useAlertsStore, useStores} from '../../stores';
import {selectTopAlarm, selectTopSlot} from '../../stores/alertsStore';
import {joinDetails} from '../../utils/text';
import {describeAlarms} from './alarmText';
import {useArrivedEvents} from './useArrivedEvents';
import {useIsAppCovered} from './useIsAppCovered';
import {usePushAlerts} from './usePushAlerts';

const BANNER_DURATION_MS = 8000;

/**
 * Passes each new alarm to the banner and, while the app is covered, to the PushService.
 * Render it after the navigator, which must be mounted before a press that launched the app is delivered.
 */
export function AlertHost() {
  const {t} = useTranslation();
  const {addAlarms, removeAlarms, clearAlarms} = useStores().alerts.getState();
  const alarms = useAlertsStore(state => state.alarms);
  const topAlarm = useAlertsStore(selectTopAlarm);
  const isModalOpen = useAlertsStore(
    state => selectTopSlot(state)?.isModal ?? false,
  );
  const isCovered = useIsAppCovered();
  const isScreenVisible = !isCovered && !isModalOpen;
  const sendPushAlerts = usePushAlerts();

  useArrivedEvents(({newEvents, acknowledgedIds}) => {
    removeAlarms(acknowledgedIds);
    // On a visible screen, LockdownBanner announces a lockdown.
    addAlarms(
      newEvents.filter(
        event =>
          isAlarm(event) &&
          !(isScreenVisible && event.type === 'LockdownStarted'),
      ),
    );
    if (isCovered) {
      sendPushAlerts(newEvents.filter(event => !isMuted(event)));
    }
  });

  const text = topAlarm && describeAlarms(t, topAlarm, alarms.length);
  useAnnouncement(text && joinDetails(text.title, text.subtitle));

  // The duration counts only while the operator can see the banner and press it.
  const newestAlarmId = alarms[0]?.id;
  useEffect(() => {
    const timer =
      newestAlarmId !== undefined && isScreenVisible
        ? setTimeout(clearAlarms, BANNER_DURATION_MS)
        : undefined;
    return () => clearTimeout(timer);
  }, [newestAlarmId, isScreenVisible, clearAlarms]);

  useEffect(() => clearAlarms, [clearAlarms]);

  return null;
}
