import {useEffect, useState} from 'react';
import {useServices} from '../services/services';
import {useIsInBackground} from '../utils/appState';

/** Checks again on each return to the app, since the permission changes in the system settings. */
export function useHasNotificationPermission(): boolean {
  const {localNotifications, crashReporter} = useServices();
  const isInBackground = useIsInBackground();
  const [hasPermission, setHasPermission] = useState(true);

  useEffect(() => {
    localNotifications
      .hasPermission()
      .then(setHasPermission, crashReporter.reportError);
  }, [localNotifications, crashReporter, isInBackground]);

  return hasPermission;
}
