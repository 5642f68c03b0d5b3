import type {Schemas, SocketMessage} from '../api/types';

type EquipmentRow = {id: string; revision: number};

/** Replaces each row that has an update with a higher revision. The other rows keep their identity. */
function applyNewerRevisions<Row extends EquipmentRow>(
  rows: Row[],
  updates: Row[],
): Row[] {
  const newestUpdatesById = new Map(
    [...updates]
      .sort((first, second) => first.revision - second.revision)
      .map(update => [update.id, update]),
  );
  return rows.map(row => {
    const update = newestUpdatesById.get(row.id);
    return update && update.revision > row.revision ? update : row;
  });
}

export function applyDoorMessages(
  doors: Schemas['Door'][],
  messages: SocketMessage[],
): Schemas['Door'][] {
  return applyNewerRevisions<Schemas['Door']>(
    doors,
    messages.filter(message => message.kind === 'door'),
  );
}

export function applyFloorMessages(
  cabs: Schemas['ElevatorCab'][],
  messages: SocketMessage[],
): Schemas['ElevatorCab'][] {
  const updates = messages.filter(message => message.kind === 'floor');
  return cabs.map(cab => ({
    ...cab,
    floors: applyNewerRevisions<Schemas['Floor']>(cab.floors, updates),
  }));
}

export function applyPartitionMessages(
  partitions: Schemas['Partition'][],
  messages: SocketMessage[],
): Schemas['Partition'][] {
  return applyNewerRevisions<Schemas['Partition']>(
    partitions,
    messages.filter(message => message.kind === 'partition'),
  );
}

/** Sorts "Door 2" before "Door 10". */
export function sortByName<Row extends {name: string}>(rows: Row[]): Row[] {
  const collator = new Intl.Collator(undefined, {numeric: true});
  return [...rows].sort((first, second) =>
    collator.compare(first.name, second.name),
  );
}

/** Returns the rows whose state is in `states`, in the order of `states`. */
export function selectByState<Row extends {state: string}>(
  rows: Row[],
  states: Row['state'][],
): Row[] {
  return states.flatMap(state => rows.filter(row => row.state === state));
}
