import {randomUUID} from 'node:crypto';
import type {DateTime} from 'luxon';
import type {CardValidity} from '../../src/access/decideAccess.js';
import type {LevelName} from './accessLevels.js';
import {drawPerson, type Person} from './names.js';
import type {Random} from './random.js';

const CARDHOLDER_COUNT = 300;

type Team = {
  department: string;
  levelNames: LevelName[];
  /** The relative number of members. */
  weight: number;
  /** A shift lasts `shiftHourCount` hours from one of these hours, in local time. */
  shiftStartHours: number[];
  shiftHourCount: number;
  weekendAttendanceRate: number;
};

export type Cardholder = Person &
  CardValidity & {
    id: string;
    number: string;
    team: Team;
    hasPhoto: boolean;
    pin: string | null;
    enrolledAt: DateTime;
    /** When an operator suspended the card or marked it lost. */
    revokedAt: DateTime | null;
  };

function defineTeam(
  department: string,
  weight: number,
  levelNames: LevelName[],
  shift?: Partial<Team>,
): Team {
  return {
    department,
    weight,
    levelNames,
    shiftStartHours: [8, 9],
    shiftHourCount: 8,
    weekendAttendanceRate: 0.04,
    ...shift,
  };
}

const TEAMS = {
  engineering: defineTeam('Engineering', 28, ['All staff', 'Engineering']),
  sales: defineTeam('Sales', 17, ['All staff', 'Sales']),
  finance: defineTeam('Finance', 8, ['All staff', 'Finance']),
  executive: defineTeam('Management', 2, ['All staff', 'Executive']),
  it: defineTeam('IT', 4, ['All staff', 'Engineering', 'IT operations']),
  facilities: defineTeam('Facilities', 4, ['All staff', 'Facilities'], {
    weekendAttendanceRate: 0.4,
  }),
  security: defineTeam('Security', 5, ['Security'], {
    shiftStartHours: [6, 14, 22],
    weekendAttendanceRate: 0.85,
  }),
  warehouseDay: defineTeam('Warehouse', 15, ['Warehouse day shift'], {
    shiftStartHours: [7, 11],
    weekendAttendanceRate: 0.6,
  }),
  warehouseNight: defineTeam('Warehouse', 6, ['Warehouse night shift'], {
    shiftStartHours: [22],
    shiftHourCount: 7,
    weekendAttendanceRate: 0,
  }),
  cleaning: defineTeam('Cleaning', 4, ['Cleaning crew'], {
    shiftStartHours: [18],
    shiftHourCount: 3,
    weekendAttendanceRate: 0,
  }),
  contractors: defineTeam('Contractors', 7, ['Contractors'], {
    weekendAttendanceRate: 0,
  }),
};

const WEIGHTED_TEAMS = Object.values(TEAMS).flatMap(team =>
  Array<Team>(team.weight).fill(team),
);

type CardCondition =
  'active' | 'suspended' | 'lost' | 'expired' | 'notYetValid';

const WEIGHTED_CONDITIONS: CardCondition[] = [
  ...Array<CardCondition>(90).fill('active'),
  ...Array<CardCondition>(3).fill('suspended'),
  ...Array<CardCondition>(2).fill('lost'),
  ...Array<CardCondition>(4).fill('expired'),
  'notYetValid',
];

/** People whom the documentation and the browser tests can name. */
const FIXED_CARDHOLDERS: [
  firstName: string,
  lastName: string,
  sex: 'f' | 'm',
  number: string,
  team: Team,
  condition: CardCondition,
][] = [
  ['Priya', 'Anand', 'f', '10452', TEAMS.it, 'active'],
  ['Noah', 'Bergström', 'm', '10877', TEAMS.sales, 'suspended'],
  ['Chloé', 'Dubois', 'f', '0042118', TEAMS.finance, 'active'],
  ['Yusuf', 'Kaya', 'm', '10031', TEAMS.warehouseDay, 'lost'],
  ['Mei', 'Lin', 'f', '10990', TEAMS.engineering, 'active'],
  ['Amara', 'Okafor', 'f', '10204', TEAMS.security, 'active'],
  ['Tomás', 'Rivera', 'm', '10618', TEAMS.contractors, 'expired'],
  ['Jonas', 'Weber', 'm', '10125', TEAMS.facilities, 'active'],
  ['Łukasz', 'Kowalski', 'm', '10733', TEAMS.engineering, 'active'],
  ['Maeve', "O'Brien", 'f', '10366', TEAMS.sales, 'notYetValid'],
];

/** `today` is the start of the current day in local time. */
export function createCardholders(
  random: Random,
  today: DateTime,
): Cardholder[] {
  const cardholders = FIXED_CARDHOLDERS.map(
    ([firstName, lastName, sex, number, team, condition]): Cardholder => ({
      ...drawCard(random, today, team, condition),
      firstName,
      lastName,
      isFemale: sex === 'f',
      number,
      hasPhoto: true,
    }),
  );
  while (cardholders.length < CARDHOLDER_COUNT) {
    const person = drawPerson(random);
    const number = String(random.drawInteger(10_000, 12_000));
    const isDuplicate = cardholders.some(
      other =>
        other.number === number ||
        (other.firstName === person.firstName &&
          other.lastName === person.lastName),
    );
    if (!isDuplicate) {
      const team = random.pickItem(WEIGHTED_TEAMS);
      const condition = random.pickItem(WEIGHTED_CONDITIONS);
      cardholders.push({
        ...drawCard(random, today, team, condition),
        ...person,
        number,
        hasPhoto: random.drawBoolean(0.94),
      });
    }
  }
  return cardholders;
}

function drawCard(
  random: Random,
  today: DateTime,
  team: Team,
  condition: CardCondition,
) {
  const drawOfficeTime = (minDayCount: number, maxDayCount: number) =>
    today
      .minus({days: random.drawInteger(minDayCount, maxDayCount)})
      .plus({hours: 9, seconds: random.drawInteger(0, 8 * 3600)});
  const drawDate = (minDayOffset: number, maxDayOffset: number) =>
    today
      .plus({days: random.drawInteger(minDayOffset, maxDayOffset)})
      .toISODate();

  const isRevoked = condition === 'suspended' || condition === 'lost';
  const isFuture = condition === 'notYetValid';
  const enrolledAt = isFuture ? drawOfficeTime(1, 6) : drawOfficeTime(60, 900);
  const hasExpiry = team === TEAMS.contractors || random.drawBoolean(0.3);
  const futureExpiry = hasExpiry ? drawDate(3, 473) : null;
  return {
    id: randomUUID(),
    team,
    state: isRevoked ? condition : ('active' as const),
    validFrom: isFuture ? drawDate(3, 21) : enrolledAt.toISODate(),
    expiresOn: condition === 'expired' ? drawDate(-40, -2) : futureExpiry,
    pin: random.drawBoolean(0.2)
      ? String(random.drawInteger(1000, 10_000))
      : null,
    enrolledAt,
    revokedAt: isRevoked ? drawOfficeTime(1, 14) : null,
  };
}
