import {useEffect, useState} from 'react';
import type {BiometryType} from '../services/biometrics';
import {useServices} from '../services/services';
import {useIsInBackground} from '../utils/appState';

/** Returns null when no biometric is enrolled, and undefined until the device has responded. */
export function useBiometryType(): BiometryType | null | undefined {
  const {biometricStorage} = useServices();
  const isInBackground = useIsInBackground();
  const [biometryType, setBiometryType] = useState<BiometryType | null>();

  // The operator can enroll a biometric in the system settings and return.
  useEffect(() => {
    biometricStorage
      .getBiometryType()
      .then(setBiometryType, () => setBiometryType(null));
  }, [biometricStorage, isInBackground]);

  return biometryType;
}
