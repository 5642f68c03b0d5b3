import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import type {ServerAddress, ServerProfile} from '../domain/serverProfile';
import type {SignInFormValues} from '../domain/signInForm';
import {useSessionManager} from '../session/sessionManager';

export function useSignIn(server: ServerProfile) {
  const {signIn} = useSessionManager();
  return useMutation({
    mutationFn: (values: SignInFormValues) => signIn(server, values),
  });
}

/** A newer test, or unmounting, cancels the one in progress. */
export function useConnectionTest() {
  const {testConnection} = useSessionManager();
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  return useMutation({
    mutationFn(address: ServerAddress) {
      abortControllerRef.current?.abort();
      abortControllerRef.current = new AbortController();
      return testConnection(address, abortControllerRef.current.signal);
    },
  });
}
