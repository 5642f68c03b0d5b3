import {useMutation} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsInBackground} from '../hooks/useIsInBackground';
import type {BiometricPrompt, BiometryType} from '../services/biometrics';
import {useServices} from '../services/services';
import {useBiometricLock} from '../session/biometricLock';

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

function useBiometricPrompt(): BiometricPrompt {
  const {t} = useTranslation();
  return {title: t('security.lock.prompt'), cancelLabel: t('common.cancel')};
}

export function useUnlockSession() {
  const {unlockSession} = useBiometricLock();
  const prompt = useBiometricPrompt();
  return useMutation({mutationFn: () => unlockSession(prompt)});
}

export function useSetBiometricUnlock() {
  const {enableLock, disableLock} = useBiometricLock();
  const prompt = useBiometricPrompt();
  return useMutation({
    mutationFn: (isEnabled: boolean) =>
      isEnabled ? enableLock(prompt) : disableLock().then(() => null),
  });
}
