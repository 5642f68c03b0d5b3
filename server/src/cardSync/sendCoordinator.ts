/** Runs `send` for `numberValue`, or returns false because the snapshot's data for that number may be stale. */
export type SendIfCurrent = (
  numberValue: string,
  send: () => Promise<void>,
) => Promise<boolean>;

/**
 * Orders the sends of one card number across a controller's lanes. Without it, a lane
 * that read a card before its revocation would write it back after the deletion.
 */
export function createSendCoordinator() {
  const activeSendsByNumber = new Map<string, Promise<void>>();
  const staleNumberSets = new Set<Set<string>>();

  async function sendIfCurrent(
    staleNumbers: Set<string>,
    numberValue: string,
    send: () => Promise<void>,
  ) {
    const activeSend = activeSendsByNumber.get(numberValue);
    if (activeSend || staleNumbers.has(numberValue)) {
      // The lane that started `activeSend` handles its failure.
      await activeSend?.catch(() => {});
      return false;
    }
    const newSend = send().finally(() => {
      activeSendsByNumber.delete(numberValue);
      staleNumberSets.forEach(numbers => numbers.add(numberValue));
    });
    activeSendsByNumber.set(numberValue, newSend);
    await newSend;
    return true;
  }

  return {
    /** `operation` reads cards from the database, and passes each send to its argument. */
    async runWithSnapshot<Result>(
      operation: (sendIfCurrent: SendIfCurrent) => Promise<Result>,
    ): Promise<Result> {
      const staleNumbers = new Set<string>();
      staleNumberSets.add(staleNumbers);
      try {
        return await operation((numberValue, send) =>
          sendIfCurrent(staleNumbers, numberValue, send),
        );
      } finally {
        staleNumberSets.delete(staleNumbers);
      }
    },
  };
}
