import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import type {BiometricPrompt} from '../services/biometrics';
import {useBiometricLock} from '../session/biometricLock';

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
