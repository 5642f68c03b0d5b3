import type {SocketMessage} from '../api/types';
import type {Connection} from '../session/connection';

/** Also returns the changes that the socket delivered during `request`, which its response may predate. */
export async function requestWithLiveChanges<Result, Change>(
  connection: Connection,
  extractChanges: (messages: SocketMessage[]) => Change[],
  request: () => Promise<Result>,
): Promise<{result: Result; liveChanges: Change[]}> {
  const batches: Change[][] = [];
  const unsubscribe = connection.subscribe({
    onMessages: messages => batches.push(extractChanges(messages)),
  });
  try {
    const result = await request();
    return {result, liveChanges: batches.flat()};
  } finally {
    unsubscribe();
  }
}
