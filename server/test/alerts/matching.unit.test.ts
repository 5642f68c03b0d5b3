import {describe, expect, it} from 'vitest';
import {demoInstallation} from '../../dev/demoInstallation.js';
import {listQueueEntries} from '../../src/alerts/dispatch/matching.js';
import type {StoredRule} from '../../src/alerts/schemas.js';
import type {WrittenEvent} from '../../src/events/writeRepository.js';
import {ADDRESS, buildRule} from './fixtures.js';

const MONDAY_NOON = new Date('2027-01-11T12:00Z');
const MONDAY_NIGHT = new Date('2027-01-11T03:00Z');
const CLOSED_NOON = new Date('2027-01-18T12:00Z');
const OUTSIDE_OFFICE_HOURS = {
  scheduleId: 'office-hours',
  mode: 'outside',
} as const;
const ESCALATION = {delayMinutes: 5, recipients: [ADDRESS]};

const context = {
  installation: {...demoInstallation, timeZone: 'UTC'},
  calendar: {
    listClosures: () => [
      {
        id: 'holiday',
        name: 'Holiday',
        siteIds: ['office'],
        firstDate: '2027-01-18',
        lastDate: '2027-01-18',
      },
    ],
  },
};

function buildEvent(fields?: Partial<WrittenEvent>): WrittenEvent {
  return {
    id: '1',
    time: MONDAY_NOON,
    type: 'DoorForced',
    priority: 3,
    sourceId: 'd12',
    siteId: 'office',
    ...fields,
  };
}

function listEntries(
  rule: Partial<StoredRule>,
  fields?: Partial<WrittenEvent>,
  now?: Date,
) {
  const event = buildEvent(fields);
  return listQueueEntries(buildRule(rule), [event], context, now ?? event.time);
}

type Case = [string, Partial<StoredRule>, Partial<WrittenEvent>];

describe('a rule', () => {
  it.each<Case>([
    ['an event of its minPriority', {minPriority: 0}, {priority: 0}],
    ['one of its types', {eventTypes: ['DoorForced']}, {}],
    ['one of its doors', {doorIds: ['d12']}, {}],
    ["its door's controller", {doorIds: ['d12']}, {sourceId: 'c3'}],
    [
      'a night outside its schedule',
      {schedule: OUTSIDE_OFFICE_HOURS},
      {time: MONDAY_NIGHT},
    ],
    [
      'a closed day as outside its schedule',
      {schedule: OUTSIDE_OFFICE_HOURS},
      {time: CLOSED_NOON},
    ],
    [
      'at all times once its schedule is removed',
      {schedule: {scheduleId: 'removed', mode: 'inside'}},
      {},
    ],
  ])('matches %s', (_name, rule, event) => {
    expect(listEntries(rule, event)).toHaveLength(1);
  });

  it.each<Case>([
    ['a lower priority', {minPriority: 3}, {priority: 2}],
    ['another type', {eventTypes: ['FireAlarm']}, {}],
    ['another door', {doorIds: ['d11']}, {}],
    ['another site', {siteIds: ['warehouse']}, {}],
    [
      'its door at another site',
      {siteIds: ['warehouse'], doorIds: ['d12']},
      {},
    ],
    [
      'an event without a site when it has sites',
      {siteIds: ['office']},
      {siteId: null},
    ],
    [
      'office hours when it is outside them',
      {schedule: OUTSIDE_OFFICE_HOURS},
      {},
    ],
    [
      'the closed day of another site',
      {schedule: OUTSIDE_OFFICE_HOURS},
      {time: CLOSED_NOON, siteId: 'warehouse'},
    ],
  ])('ignores %s', (_name, rule, event) => {
    expect(listEntries(rule, event)).toEqual([]);
  });

  it("matches a night's backlog that arrives in office hours, as late", () => {
    const entries = listEntries(
      {schedule: OUTSIDE_OFFICE_HOURS},
      {time: MONDAY_NIGHT},
      MONDAY_NOON,
    );

    expect(entries).toMatchObject([{isLate: true}]);
  });

  it('counts the second step from the arrival of a backlog', () => {
    const entries = listEntries(
      {escalation: ESCALATION},
      {time: MONDAY_NIGHT},
      MONDAY_NOON,
    );

    expect(entries[1]).toMatchObject({
      step: 'escalation',
      dueAt: new Date('2027-01-11T12:05Z'),
    });
  });

  it('has no second step for an event that is no alarm', () => {
    const entries = listEntries(
      {minPriority: 0, escalation: ESCALATION},
      {priority: 1},
    );

    expect(entries).toMatchObject([{step: 'initial'}]);
  });

  it("matches a shared controller's event once", () => {
    const events = [
      buildEvent({sourceId: 'c3'}),
      buildEvent({id: '2', sourceId: 'c3', siteId: 'warehouse'}),
    ];

    expect(
      listQueueEntries(buildRule(), events, context, MONDAY_NOON),
    ).toHaveLength(1);
  });
});
