import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {isConnectionError} from '../api/apiError';
import type {ServerAddress, ServerProfile} from '../domain/serverProfile';
import type {SignInInput} from '../domain/signInForm';
import {useServices} from '../services/services';
import {useSessionManager} from '../session/sessionManager';
import {useGuardedMutation} from './useGuardedMutation';

export function useSignIn(server: ServerProfile) {
  const {signIn} = useSessionManager();
  return useGuardedMutation({
    mutationFn: (input: SignInInput) => signIn(server, input),
  });
}

/** A newer test, or unmounting, cancels the one in progress. */
export function useConnectionTest() {
  const {testConnection} = useSessionManager();
  const {connectivity} = useServices();
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  return useMutation({
    async mutationFn(address: ServerAddress) {
      abortControllerRef.current?.abort();
      abortControllerRef.current = new AbortController();
      const {signal} = abortControllerRef.current;
      try {
        return await testConnection(address, signal);
      } catch (error) {
        // iOS fails the request that raises its prompt for local network access.
        if (
          !signal.aborted &&
          isConnectionError(error) &&
          (await connectivity.waitForAccessPrompt())
        ) {
          return testConnection(address, signal);
        }
        throw error;
      }
    },
  });
}
