import {useEffect, useEffectEvent} from 'react';
import {useStore} from 'zustand';
import type {SocketMessage} from '../api/types';
import {useSessionScope} from './sessionScope';
import type {ConnectionStatus} from './connection';

type MessageOfKind<Kind extends SocketMessage['kind']> = Extract<
  SocketMessage,
  {kind: Kind}
>;

export function useConnectionStatus(): ConnectionStatus {
  return useStore(useSessionScope().connection.statusStore);
}

/** Commands and edits are enabled only while this is true. */
export function useIsOnline(): boolean {
  return useStore(
    useSessionScope().connection.statusStore,
    status => status === 'connected',
  );
}

/** Calls `onMessages` with each batch's messages of one kind. */
export function useSocketMessages<Kind extends SocketMessage['kind']>(
  kind: Kind,
  onMessages: (messages: MessageOfKind<Kind>[]) => void,
): void {
  const {connection} = useSessionScope();
  const handleBatch = useEffectEvent((batch: SocketMessage[]) => {
    const messages = batch.filter(
      (message): message is MessageOfKind<Kind> => message.kind === kind,
    );
    if (messages.length > 0) {
      onMessages(messages);
    }
  });
  useEffect(
    () => connection.subscribe({onMessages: batch => handleBatch(batch)}),
    [connection],
  );
}

export function useOnConnect(onConnect: () => void): void {
  const {connection} = useSessionScope();
  const handleConnect = useEffectEvent(onConnect);
  useEffect(
    () => connection.subscribe({onConnect: () => handleConnect()}),
    [connection],
  );
}
