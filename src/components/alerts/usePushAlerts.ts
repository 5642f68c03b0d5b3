import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {isAppInBackground} from '../../utils/appState';
import {useSocketMessages} from '../../session/connectionHooks';
import {useServices} from '../../services/services';
import {getAccountKey} from '../../session/sessionManager';
import {useIsPermitted, useSession} from '../../session/sessionScope';
import {useSettingsStore} from '../../stores';
import {getEventTitle, getPriorityLabel} from '../events/eventPresentation';
import {useOpenAlert} from './useOpenAlert';

/** Registers the session with the PushService, and feeds it the events that arrive in the background. */
export function usePushAlerts(): void {
  const {t} = useTranslation();
  const {push} = useServices();
  const accountKey = getAccountKey(useSession());
  const alertPriorities = useSettingsStore(state => state.alertPriorities);
  const canViewEvents = useIsPermitted('events.view');
  const openAlert = useOpenAlert();
  const handleOpen = useEffectEvent((eventId: string | null) => {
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

  useSocketMessages('event', events => {
    if (isAppInBackground()) {
      push.receive(
        events
          // The server sends an alarm again when it is acknowledged.
          .filter(event => !event.acknowledged)
          // The phone's lock screen shows this text, so it names no cardholder.
          .map(event => ({
            eventId: event.id,
            priority: event.priority,
            title: getEventTitle(t, event),
            body: event.message,
          })),
      );
    }
  });
}
