import {setTimeout} from 'node:timers/promises';
import {DateTime} from 'luxon';
import type {AppContext} from '../../src/api/context.js';
import {updateCardUsage} from '../../src/cards/usageRepository.js';
import type {EquipmentSimulator} from '../simulator/equipmentSimulator.js';
import {seedAlarms} from './alarms.js';
import {seedAlertRules} from './alertRules.js';
import {seedCalendar} from './calendar.js';
import {createCardholders, type Cardholder} from './cardholders.js';
import {seedLevelsAndCards, seedPortraits} from './cards.js';
import {seedColleagues} from './colleagues.js';
import {seedFireDrill} from './fireDrill.js';
import {seedFloorPlans} from './floorPlans/seedFloorPlans.js';
import {seedIncidents} from './incidents.js';
import {getSeedOperator} from './operators.js';
import {createRandom} from './random.js';
import {seedReportSchedules} from './reportSchedules.js';
import {createSwipes} from './swipes.js';
import {hasQueuedTasks} from './syncQueue.js';

const CARDHOLDER_SEED = 604;
/** Every 20th card has no swipes, for the report of unused cards. */
const UNUSED_CARD_INTERVAL = 20;
const HISTORY_DAY_COUNT = 14;
const SYNC_POLL_INTERVAL_MS = 50;

/** Fills a running server that has its operators, and puts the simulator in the state that the history ends with. */
export async function seedDemoData(
  context: AppContext,
  simulator: EquipmentSimulator,
): Promise<void> {
  const {database, installation} = context;
  const today = DateTime.now().setZone(installation.timeZone).startOf('day');
  const cardholders = createCardholders(createRandom(CARDHOLDER_SEED), today);

  await seedLevelsAndCards(
    await getSeedOperator(database, 'hr'),
    context,
    cardholders,
    today,
  );
  await Promise.all([
    seedPortraits(context, cardholders),
    seedFloorPlans(context),
    seedSwipes(context, cardholders, today),
  ]);
  await seedCalendar(context, today);
  // An incident takes a controller offline, which would leave its cards pending.
  while (await hasQueuedTasks(database)) {
    await setTimeout(SYNC_POLL_INTERVAL_MS);
  }
  await seedIncidents(
    await getSeedOperator(database, 'guard'),
    context,
    simulator,
  );
  await seedAlarms(context);
  await updateCardUsage(database);
  const guard = await getSeedOperator(database, 'guard');
  await seedFireDrill(database, guard.displayName, today);
  await seedColleagues(context);
  await seedAlertRules(context);
  await seedReportSchedules(context);
  await database.query('ANALYZE');
}

async function seedSwipes(
  {events}: AppContext,
  cardholders: Cardholder[],
  today: DateTime,
) {
  const now = new Date();
  const presentHolders = cardholders.filter(
    (_, index) => (index + 1) % UNUSED_CARD_INTERVAL !== 0,
  );
  for (let daysAgo = HISTORY_DAY_COUNT; daysAgo >= 0; daysAgo--) {
    const day = today.minus({days: daysAgo});
    const swipes = createSwipes(createRandom(day.ordinal), presentHolders, day);
    await events.ingest(swipes.filter(swipe => swipe.time < now));
  }
}
