import {createStore} from 'zustand';
import {
  applyResultUpdates,
  getTargetCommand,
  type Command,
  type CommandFailure,
  type ResultUpdate,
  type TargetCommand,
  type TargetType,
} from '../domain/commands';

type CommandsState = {
  commandsById: ReadonlyMap<string, Command>;
  /** The command whose result each target shows. */
  commandIdsByTargetKey: ReadonlyMap<string, string>;
  addCommand(command: Command): void;
  recordResults(updates: ResultUpdate[]): void;
  markRecordDeferred(commandId: string): void;
  /** Stops showing `failure` on every target of the type. */
  dismissFailure(targetType: TargetType, failure: CommandFailure): void;
  /** Stops showing a result on these targets. */
  dismissTargets(targetType: TargetType, targetIds: string[]): void;
  /** Stops showing the command's result on the targets that have had no later command. */
  dismissCommand(commandId: string): void;
};

export type CommandsStore = ReturnType<typeof createCommandsStore>;

function getTargetKey(targetType: TargetType, targetId: string): string {
  return `${targetType}/${targetId}`;
}

/** Holds one session's commands in memory only, so that no restart can send one again. */
export function createCommandsStore() {
  return createStore<CommandsState>()((set, get) => ({
    commandsById: new Map(),
    commandIdsByTargetKey: new Map(),
    addCommand: command =>
      set(state => {
        const commandIdsByTargetKey = new Map(state.commandIdsByTargetKey);
        for (const targetId of command.targetIds) {
          commandIdsByTargetKey.set(
            getTargetKey(command.targetType, targetId),
            command.id,
          );
        }
        return {
          commandsById: new Map(state.commandsById).set(command.id, command),
          commandIdsByTargetKey,
        };
      }),
    recordResults: updates =>
      set(state => ({
        commandsById: new Map(
          [...state.commandsById].map(([id, command]) => [
            id,
            applyResultUpdates(command, updates),
          ]),
        ),
      })),
    markRecordDeferred(commandId) {
      const {commandsById} = get();
      const command = commandsById.get(commandId);
      if (command) {
        set({
          commandsById: new Map(commandsById).set(commandId, {
            ...command,
            isRecordDeferred: true,
          }),
        });
      }
    },
    dismissFailure(targetType, failure) {
      const state = get();
      const targetIds = [...state.commandsById.values()]
        .flatMap(command => command.targetIds)
        .filter(
          id => selectTargetCommand(state, targetType, id)?.failure === failure,
        );
      state.dismissTargets(targetType, targetIds);
    },
    dismissTargets: (targetType, targetIds) =>
      set(state => {
        const commandIdsByTargetKey = new Map(state.commandIdsByTargetKey);
        for (const targetId of targetIds) {
          commandIdsByTargetKey.delete(getTargetKey(targetType, targetId));
        }
        return {commandIdsByTargetKey};
      }),
    dismissCommand: commandId =>
      set(state => ({
        commandIdsByTargetKey: new Map(
          [...state.commandIdsByTargetKey].filter(([, id]) => id !== commandId),
        ),
      })),
  }));
}

export function selectTargetCommand(
  {commandsById, commandIdsByTargetKey}: CommandsState,
  targetType: TargetType,
  targetId: string,
): TargetCommand | undefined {
  const commandId = commandIdsByTargetKey.get(
    getTargetKey(targetType, targetId),
  );
  return commandId === undefined
    ? undefined
    : getTargetCommand(commandsById.get(commandId), targetId);
}
