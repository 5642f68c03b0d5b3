import {useQueryClient} from '@tanstack/react-query';
import {useCallback, useState} from 'react';
import {
  addPerson,
  endRollCall,
  getRemoteRollCallFile,
  removePerson,
  setPersonStatus,
  startRollCall,
  type RollCall,
  type RollCallPerson,
} from '../api/rollCalls';
import type {Schemas} from '../api/types';
import {useFormatter} from '../i18n/useFormatter';
import {useLanguage} from '../i18n/useLanguage';
import type {FileExporter} from '../services/fileExporter';
import {useServices} from '../services/services';
import {useApi, useSessionScope} from '../session/sessionScope';
import {storeRollCallChange} from './rollCallCache';
import {useGuardedMutation} from './useGuardedMutation';
import {useWrite} from './useWrite';

export function useStartRollCall(name: string) {
  const queryClient = useQueryClient();
  return useWrite({
    name: `rollCallStart:${name}`,
    send: startRollCall,
    onSuccess: rollCall =>
      storeRollCallChange(queryClient, {
        rollCall,
        afterRevision: rollCall.revision,
        people: [],
      }),
  });
}

/**
 * Marks any number of people at once. It sends no idempotency key: the request sets
 * `isSafe`, so a repeat changes nothing. `onError` must keep its identity.
 */
export function useMarkPerson(
  rollCallId: string,
  onError: (person: RollCallPerson) => void,
) {
  const api = useApi();
  const queryClient = useQueryClient();
  const [pendingIds, setPendingIds] = useState<string[]>([]);

  const markPerson = useCallback(
    async (person: RollCallPerson, isSafe: boolean) => {
      setPendingIds(ids => [...ids, person.id]);
      await setPersonStatus(api, rollCallId, person, isSafe).then(
        change => storeRollCallChange(queryClient, change),
        () => onError(person),
      );
      setPendingIds(ids => ids.filter(id => id !== person.id));
    },
    [api, queryClient, rollCallId, onError],
  );
  return {markPerson, pendingIds};
}

export function useAddPerson(rollCallId: string) {
  const queryClient = useQueryClient();
  return useWrite({
    name: `rollCallPerson:${rollCallId}`,
    send: (api, person: Schemas['NewRollCallPerson']) =>
      addPerson(api, rollCallId, person),
    onSuccess: change => storeRollCallChange(queryClient, change),
  });
}

export function useRemovePerson(rollCallId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useGuardedMutation({
    mutationFn: (personId: string) => removePerson(api, rollCallId, personId),
    onSuccess: change => storeRollCallChange(queryClient, change),
  });
}

export function useEndRollCall(rollCallId: string) {
  const queryClient = useQueryClient();
  return useWrite({
    name: `rollCallEnd:${rollCallId}`,
    send: (api, missingCount: number) =>
      endRollCall(api, rollCallId, {missingCount}),
    onSuccess: change => storeRollCallChange(queryClient, change),
  });
}

/** Resolves with false when the operator cancels the system's dialog. */
export function useExportRollCall(rollCall: RollCall) {
  const {credentials} = useSessionScope();
  const {fileExporter} = useServices();
  const language = useLanguage();
  const date = useFormatter().getLocalDate(rollCall.startedAt);
  return useGuardedMutation({
    mutationFn: (input: {
      method: keyof FileExporter;
      format: Schemas['ReportFormat'];
    }) =>
      fileExporter[input.method](
        getRemoteRollCallFile(credentials, rollCall, {
          format: input.format,
          language,
          date,
        }),
      ),
  });
}
