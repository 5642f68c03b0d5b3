import {useEffect, useState} from 'react';
import type {CommandDraft} from '../../domain/commands';
import {
  listChangedTargets,
  type CommandTarget,
} from '../../domain/commandTargets';

/** How long `isChangeRecent` stays true, so that a press which began before the change confirms nothing. */
const RECENT_CHANGE_DURATION_MS = 1500;

/** Compares `targets` with their states when the confirmation of `draft` opened. */
export function useTargetChanges(
  draft: CommandDraft | null,
  targets: CommandTarget[],
) {
  const [initialTargets, setInitialTargets] = useState<CommandTarget[] | null>(
    null,
  );
  if ((draft === null) !== (initialTargets === null)) {
    setInitialTargets(draft && targets);
  }
  const changedTargets = listChangedTargets(initialTargets ?? [], targets);

  const changeKey = changedTargets.map(target => target.id).join();
  const [settledKey, setSettledKey] = useState('');
  useEffect(() => {
    if (changeKey === settledKey) {
      return undefined;
    }
    const timer = setTimeout(
      () => setSettledKey(changeKey),
      changeKey === '' ? 0 : RECENT_CHANGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [changeKey, settledKey]);

  return {
    changedTargets,
    isChangeRecent: changeKey !== '' && changeKey !== settledKey,
  };
}
