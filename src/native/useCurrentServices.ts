import {useEffect, useMemo, useState} from 'react';
import {AppState} from 'react-native';
import type {Services} from '../services/services';
import {readDeviceInfo} from './deviceInfo';

/** Reads `deviceInfo` at mount and on each return to the app, because Android keeps the process across a change of language. */
export function useCurrentServices(services: Services): Services {
  const [deviceInfo, setDeviceInfo] = useState(readDeviceInfo);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => {
      const current = readDeviceInfo();
      setDeviceInfo(previous =>
        previous.languageTags.join() === current.languageTags.join()
          ? previous
          : current,
      );
    });
    return () => subscription.remove();
  }, []);

  return useMemo(() => ({...services, deviceInfo}), [services, deviceInfo]);
}
