import type {DateTime} from 'luxon';
import {getOnlyRow, type Queryable} from '../../src/db/pool.js';
import {upsertPeople} from '../../src/rollCalls/peopleRepository.js';
import {findLastEntries} from '../../src/rollCalls/swipeRepository.js';

const DRILL_DURATION_SECONDS = 420;

/** Records last Wednesday's drill at the head office, in which everyone was found. */
export async function seedFireDrill(
  database: Queryable,
  guardName: string,
  today: DateTime,
): Promise<void> {
  const start = today.minus({weeks: 1}).set({weekday: 3, hour: 10, minute: 30});
  const formatTime = (seconds: number) =>
    start.plus({seconds}).toJSDate().toISOString();
  const since = formatTime(-12 * 3600);
  const entries = await findLastEntries(
    database,
    'office',
    since,
    formatTime(0),
  );
  const {id} = getOnlyRow(
    await database.query<{id: string}>(
      `INSERT INTO roll_calls (site_id, site_name, since, started_at, ended_at, started_by, ended_by,
         last_event_id, person_count, safe_count, revision)
       VALUES ('office', 'Head office', $1, $2, $3, $4, $4, 0, $5, $5, $5) RETURNING id`,
      [
        since,
        formatTime(0),
        formatTime(DRILL_DURATION_SECONDS),
        guardName,
        entries.length,
      ],
    ),
  );
  await upsertPeople(
    database,
    id,
    entries.map((entry, index) => ({
      id: entry.personId,
      revision: index + 1,
      status: 'safe',
      cardId: entry.cardId ?? undefined,
      name: entry.cardholderName ?? entry.cardNumber,
      lastDoorName: entry.sourceName,
      lastEntryAt: entry.time.toISOString(),
      safeAt: formatTime(90 + ((index * 37) % 300)),
      ...(index % 4 === 0
        ? {markedBy: guardName}
        : {assemblyPointName: 'Bike storage'}),
    })),
  );
}
