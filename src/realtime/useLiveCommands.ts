import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {countResults, listResultUpdates} from '../domain/commands';
import {summarizeCommand} from '../i18n/commandText';
import {useServices} from '../services/services';
import {useSessionScope} from '../session/sessionScope';
import {useToastStore} from '../stores';

const HAPTIC_RESULT_BY_TONE = {
  secure: 'success',
  warning: 'warning',
  critical: 'error',
} as const;

/** Records the results of commands, with a toast and haptic feedback for each command that has no pending target. */
export function useLiveCommands(): void {
  const {t} = useTranslation();
  const {connection, commandsStore} = useSessionScope();
  const {haptics} = useServices();
  const showToast = useToastStore(state => state.showToast);

  useEffect(
    () =>
      connection.subscribe({
        onMessages(messages) {
          const updates = listResultUpdates(messages);
          if (updates.length > 0) {
            commandsStore.getState().recordResults(updates);
          }
        },
      }),
    [connection, commandsStore],
  );

  useEffect(
    () =>
      commandsStore.subscribe((state, previousState) => {
        for (const [id, command] of state.commandsById) {
          if (
            command !== previousState.commandsById.get(id) &&
            countResults(command, 'pending') === 0
          ) {
            const {message, tone} = summarizeCommand(t, command);
            showToast(message, tone);
            haptics.playResult(HAPTIC_RESULT_BY_TONE[tone]);
          }
        }
      }),
    [commandsStore, haptics, showToast, t],
  );
}
