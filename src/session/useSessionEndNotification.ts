import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getSessionDeadline,
  type SessionDeadline,
} from '../domain/sessionDeadline';
import {useIsInBackground} from '../utils/appState';
import type {LocalNotification} from '../services/notifications';
import {useServices} from '../services/services';
import {useStores} from '../stores';

const NOTIFICATION_ID = 'session-end';

/** Tells an operator who left the app in the background that the session, and with it the alerts, have ended. */
export function useSessionEndNotification(): void {
  const {t} = useTranslation();
  const {localNotifications, crashReporter} = useServices();
  const sessionStore = useStores().session;
  const isInBackground = useIsInBackground();

  useEffect(() => {
    if (!isInBackground) {
      localNotifications
        .cancel(NOTIFICATION_ID)
        .catch(crashReporter.reportError);
      return;
    }
    const {session, lastActivityAt} = sessionStore.getState();
    if (!session) {
      return;
    }

    function createNotification(
      reason: SessionDeadline['reason'],
    ): LocalNotification {
      return {
        id: NOTIFICATION_ID,
        channel: {
          id: 'session',
          name: t('security.endNotification.channel'),
          importance: 'default',
        },
        title: t(`signIn.endReasons.${reason}.title`),
        body: t('security.endNotification.body'),
      };
    }

    const {reason, endsAt} = getSessionDeadline(
      session,
      lastActivityAt,
      Date.now(),
    );
    localNotifications
      .schedule(createNotification(reason), endsAt)
      .catch(crashReporter.reportError);

    // The server can end the session before the deadline, for example when it disables the operator.
    return sessionStore.subscribe((state, previousState) => {
      if (previousState.session && !state.session && Date.now() < endsAt) {
        localNotifications
          .cancel(NOTIFICATION_ID)
          .then(() => localNotifications.display(createNotification('expired')))
          .catch(crashReporter.reportError);
      }
    });
  }, [isInBackground, sessionStore, localNotifications, crashReporter, t]);
}
