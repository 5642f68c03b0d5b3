import {createMuteSnapshot} from '../../src/alarmMutes/service.js';
import type {AppContext} from '../../src/api/context.js';
import {insertAuditEntry} from '../../src/audit/repository.js';
import {MINUTE_MS} from '../../src/common/durations.js';
import {upsertMute} from '../../src/events/muteRepository.js';
import type {NewEvent} from '../../src/events/writer.js';
import {getSeedOperator} from './operators.js';

const FAULTY_CONTACT_ALARM_COUNT = 12;

/** Adds a faulty contact's repeated alarms, the use of a lost card, and a mute. */
export async function seedAlarms(context: AppContext): Promise<void> {
  const {database, events} = context;
  const getTime = (minutesAgo: number) =>
    new Date(Date.now() - minutesAgo * MINUTE_MS);

  const contactEvents = Array.from(
    {length: FAULTY_CONTACT_ALARM_COUNT},
    (_, index): NewEvent[] => {
      const minutesAgo = 158 - index * 12.3;
      return [
        {type: 'DoorForced', sourceId: 'd16', time: getTime(minutesAgo)},
        {type: 'DoorClosed', sourceId: 'd16', time: getTime(minutesAgo - 0.1)},
      ];
    },
  ).flat();
  // The cards were created just now, so their loss must be dated before the swipe.
  const {rows: lostCards} = await database.query<{number: string}>(
    `UPDATE card_block_periods SET started_at = now() - interval '1 day'
     WHERE state = 'lost' RETURNING number_value::text AS number`,
  );
  const lostCardSwipes = lostCards.slice(0, 1).map(({number}): NewEvent => ({
    type: 'AccessDenied',
    sourceId: 'd2',
    cardNumber: number,
    time: getTime(14.4),
  }));
  await events.ingest([...contactEvents, ...lostCardSwipes]);

  const guard = await getSeedOperator(database, 'guard');
  const mute = await upsertMute(database, {
    sourceId: 'd22',
    sourceName: 'Cold store',
    siteIds: ['warehouse'],
    type: 'DoorHeldOpen',
    reason: 'Stock count',
    operatorName: guard.displayName,
    startedAt: new Date(),
    endsAt: new Date(Date.now() + 240 * MINUTE_MS),
  });
  await insertAuditEntry(database, guard, {
    action: 'muteAlarm',
    targetName: mute.sourceName,
    siteIds: mute.siteIds,
    after: createMuteSnapshot(mute),
  });
}
