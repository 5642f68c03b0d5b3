import type {DateTime} from 'luxon';
import {decideAccess} from '../../src/access/decideAccess.js';
import {convertToLocalTime} from '../../src/common/localTime.js';
import type {NewEvent} from '../../src/events/writer.js';
import {demoInstallation} from '../demoInstallation.js';
import {listLevelGrants} from './accessLevels.js';
import type {Cardholder} from './cardholders.js';
import type {Random} from './random.js';

const WORKDAY_ATTENDANCE_RATE = 0.7;
const INVALID_CARD_ATTEMPT_RATE = 0.05;
const WRONG_DOOR_RATE = 0.02;
const EXIT_BUTTON_RATE = 0.25;
/** Its controller is offline in the seeded site, so it reports nothing. */
const ROOF_DOOR_ID = 'd17';

const DOOR_IDS = demoInstallation.doors
  .map(door => door.id)
  .filter(id => id !== ROOF_DOOR_ID);

/** Creates the swipes of the shifts that start on `day`, each decided by the real access rules. */
export function createSwipes(
  random: Random,
  cardholders: Cardholder[],
  day: DateTime,
): NewEvent[] {
  const isWeekend = day.weekday >= 6;
  return cardholders.flatMap(cardholder => {
    const attendanceRate = isWeekend
      ? cardholder.team.weekendAttendanceRate
      : WORKDAY_ATTENDANCE_RATE;
    const isPresent =
      day > cardholder.enrolledAt && random.drawBoolean(attendanceRate);
    return isPresent ? createShiftSwipes(random, cardholder, day) : [];
  });
}

function createShiftSwipes(
  random: Random,
  cardholder: Cardholder,
  day: DateTime,
): NewEvent[] {
  const {team, revokedAt} = cardholder;
  const grants = team.levelNames.flatMap(listLevelGrants);
  const usualIds = grants
    .map(grant => grant.accessPointId)
    .filter(id => id !== ROOF_DOOR_ID);
  const shiftStartMs = day
    .set({hour: random.pickItem(team.shiftStartHours)})
    .toMillis();
  const drawTime = (hourCount: number) =>
    new Date(shiftStartMs + random.drawInteger(0, hourCount * 3_600_000));

  function createSwipe(sourceId: string, time: Date): NewEvent {
    const isRevoked = revokedAt !== null && revokedAt.toJSDate() <= time;
    const decision = decideAccess(
      {
        ...cardholder,
        state: isRevoked ? cardholder.state : 'active',
        hasPin: cardholder.pin !== null,
      },
      grants,
      {id: sourceId},
      convertToLocalTime(time, demoInstallation.timeZone),
    );
    const swipe = {time, sourceId, cardNumber: cardholder.number};
    return decision.isGranted
      ? {...swipe, type: 'AccessGranted'}
      : {...swipe, type: 'AccessDenied', denialReason: decision.denialReason};
  }

  const entranceId = random.pickItem(usualIds.slice(0, 2));
  const arrival = createSwipe(entranceId, drawTime(0.75));
  if (arrival.type === 'AccessDenied') {
    return random.drawBoolean(INVALID_CARD_ATTEMPT_RATE) ? [arrival] : [];
  }

  const isOnPatrol = team.levelNames.includes('Security');
  const swipeCount = isOnPatrol ? 12 : random.drawInteger(1, 4);
  const laterSwipes = Array.from({length: swipeCount}, () =>
    createSwipe(
      random.pickItem(
        random.drawBoolean(WRONG_DOOR_RATE) ? DOOR_IDS : usualIds,
      ),
      drawTime(team.shiftHourCount),
    ),
  ).filter(swipe => swipe.time > arrival.time);
  const exitTime = new Date(
    drawTime(0.75).getTime() + team.shiftHourCount * 3_600_000,
  );
  const exits: NewEvent[] = random.drawBoolean(EXIT_BUTTON_RATE)
    ? [{type: 'ExitRequested', sourceId: entranceId, time: exitTime}]
    : [];
  return [arrival, ...laterSwipes, ...exits];
}
