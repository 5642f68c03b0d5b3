import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import type {SecurityEvent} from '../../api/events';
import {getSeverity} from '../../domain/event';
import {useServices} from '../../services/services';
import {getAccountKey} from '../../stores/sessionStore';
import {useIsPermitted, useSession} from '../../session/sessionScope';
import {useSettingsStore, useStores} from '../../stores';
import {selectAlertPriorities} from '../../stores/settingsStore';
import {getEventTitle, getPriorityLabel} from '../events/eventPresentation';
import {useOpenAlert} from './useOpenAlert';

/** Registers the session with the PushService, and returns a function that passes events to it. */
export function usePushAlerts(): (events: SecurityEvent[]) => void {
  const {t} = useTranslation();
  const {push} = useServices();
  const accountKey = getAccountKey(useSession());
  const alertPriorities = useSettingsStore(state =>
    selectAlertPriorities(state, accountKey),
  );
  const canViewEvents = useIsPermitted('events.view');
  const {removeAlarms, clearAlarms} = useStores().alerts.getState();
  const openAlert = useOpenAlert();
  const handleOpen = useEffectEvent((eventId: string | null) => {
    if (eventId === null) {
      clearAlarms();
    } else {
      removeAlarms([eventId]);
    }
    if (canViewEvents) {
      openAlert(eventId);
    }
  });

  useEffect(
    () => push.setEnabledPriorities(alertPriorities),
    [push, alertPriorities],
  );

  useEffect(
    () =>
      push.register({
        accountKey,
        getChannelName: priority => getPriorityLabel(t, priority),
        getSummaryTitle: count => t('alerts.summary', {count}),
        onOpen: eventId => handleOpen(eventId),
      }),
    [push, accountKey, t],
  );

  return events =>
    push.receive(
      // The phone's lock screen shows this text, so it names no cardholder.
      events.map(event => ({
        eventId: event.id,
        priority: event.priority,
        severity: getSeverity(event),
        title: getEventTitle(t, event),
        body: event.message,
      })),
    );
}
