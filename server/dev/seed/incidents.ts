import {insertAuditEntries} from '../../src/audit/repository.js';
import type {AppContext} from '../../src/api/context.js';
import {ALL_SITES} from '../../src/authorization/siteAccess.js';
import {MINUTE_MS} from '../../src/common/durations.js';
import type {Queryable} from '../../src/db/pool.js';
import type {EventType} from '../../src/events/eventTypes.js';
import {
  findEvents,
  updateAcknowledgement,
} from '../../src/events/repository.js';
import {createAcknowledgementAuditEntry} from '../../src/events/service.js';
import type {NewEvent} from '../../src/events/writer.js';
import type {EquipmentSimulator} from '../simulator/equipmentSimulator.js';
import type {SeedOperator} from './operators.js';

const MINUTES_PER_DAY = 24 * 60;
const RESPONSE_MINUTE_COUNT = 2.3;
const RESOLUTION_MINUTE_COUNT = 6.7;

type Incident = {
  type: EventType;
  sourceId: string;
  minutesAgo: number;
  /** Present when the guard acknowledged the alarm. */
  comment?: string;
  resolvedBy?: EventType;
};

const PAST_INCIDENTS: Incident[] = [
  {
    type: 'PanelTamper',
    sourceId: 'c2',
    minutesAgo: 27.4,
    comment: 'Engineer on site',
  },
  ...(
    [
      [0.2, 'DoorHeldOpen', 'd18', 'Delivery in progress', 'DoorClosed'],
      [1.1, 'DoorHeldOpen', 'd4', 'Courier, door closed again', 'DoorClosed'],
      [2.3, 'DoorForced', 'd16', 'Latch sticks, ticket raised', 'DoorClosed'],
      [3.9, 'DoorHeldOpen', 'd22', 'Stock count', 'DoorClosed'],
      [5.2, 'IntrusionAlarm', 'p4', 'False alarm', 'PartitionDisarmed'],
      [
        6.1,
        'ControllerOffline',
        'c7',
        'Network switch replaced',
        'ControllerOnline',
      ],
      [8.05, 'FireAlarm', 'c1', 'Weekly test', undefined],
      [9.8, 'DoorHeldOpen', 'd18', 'Delivery in progress', 'DoorClosed'],
      [12.4, 'DoorForced', 'd8', 'Guard dispatched', 'DoorClosed'],
    ] as const
  ).map(([daysAgo, type, sourceId, comment, resolvedBy]) => ({
    type,
    sourceId,
    // The fraction gives each incident different seconds.
    minutesAgo: daysAgo * MINUTES_PER_DAY + (daysAgo % 1),
    comment,
    resolvedBy,
  })),
];

/** The events that `putEquipmentInDemoState` causes, with the ages that the history gives them. */
const CURRENT_INCIDENTS: Incident[] = [
  {type: 'PartitionArmed', sourceId: 'p2', minutesAgo: 212.6},
  {type: 'PartitionArmed', sourceId: 'p4', minutesAgo: 148.2},
  {
    type: 'PartitionTrouble',
    sourceId: 'p3',
    minutesAgo: 71.1,
    comment: 'Roof power is off for maintenance',
  },
  {
    type: 'ControllerOffline',
    sourceId: 'c5',
    minutesAgo: 71.3,
    comment: 'Roof power is off for maintenance',
  },
  {type: 'DoorHeldOpen', sourceId: 'd8', minutesAgo: 6.2},
  {type: 'DoorForced', sourceId: 'd18', minutesAgo: 2},
];

export async function seedIncidents(
  guard: SeedOperator,
  context: AppContext,
  simulator: EquipmentSimulator,
): Promise<void> {
  const now = Date.now();
  const getTime = (minutesAgo: number) =>
    new Date(now - minutesAgo * MINUTE_MS);

  await context.events.ingest(
    PAST_INCIDENTS.flatMap(
      ({type, sourceId, minutesAgo, resolvedBy}): NewEvent[] => {
        const alarm = {type, sourceId, time: getTime(minutesAgo)};
        const time = getTime(minutesAgo - RESOLUTION_MINUTE_COUNT);
        return resolvedBy
          ? [alarm, {type: resolvedBy, sourceId, time}]
          : [alarm];
      },
    ),
  );
  await putEquipmentInDemoState(context, simulator);

  await context.events.runInTransaction(async transaction => {
    for (const {type, sourceId, minutesAgo} of CURRENT_INCIDENTS) {
      await transaction.query(
        'UPDATE events SET time = $4 WHERE type = $1 AND source_id = $2 AND time >= $3',
        [type, sourceId, new Date(now), getTime(minutesAgo)],
      );
    }
    for (const incident of [...PAST_INCIDENTS, ...CURRENT_INCIDENTS]) {
      await acknowledgeIncident(
        transaction,
        guard,
        incident,
        getTime(incident.minutesAgo - RESPONSE_MINUTE_COUNT),
      );
    }
  });
}

async function putEquipmentInDemoState(
  {equipment}: AppContext,
  simulator: EquipmentSimulator,
) {
  simulator.setPartitionState('p2', 'armed');
  simulator.setPartitionState('p3', 'trouble');
  simulator.setPartitionState('p4', 'armed');
  await simulator.setDoorState('d17', 'offline');
  await simulator.setDoorState('d8', 'heldOpen');
  await simulator.setDoorState('d18', 'forced');
  await equipment.savePendingStates();
}

async function acknowledgeIncident(
  transaction: Queryable,
  guard: SeedOperator,
  {type, sourceId, comment}: Incident,
  time: Date,
) {
  const [event] = await findEvents(
    transaction,
    {
      type: [type],
      sourceId,
      to: time.toISOString(),
      limit: 1,
    },
    ALL_SITES,
  );
  if (event && comment) {
    await updateAcknowledgement(transaction, event.id, {
      time,
      operatorName: guard.displayName,
      comment,
    });
    await insertAuditEntries(
      transaction,
      guard,
      [createAcknowledgementAuditEntry(event, comment)],
      time,
    );
  }
}
