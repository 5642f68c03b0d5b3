import {DateTime} from 'luxon';
import type {DocumentTask} from '../reports/rendering/reportDocument.js';
import type {ReportLanguage} from '../reports/schemas.js';
import {TEXT_BY_LANGUAGE} from '../reports/text/index.js';
import {FILE_TEXT_BY_LANGUAGE} from './fileText.js';
import type {RollCall, RollCallPerson} from './schemas.js';

const STATUS_ORDER: RollCallPerson['status'][] = [
  'reentered',
  'missing',
  'safe',
];

/** Lists the missing first. The counts come from `storedPeople`, so that they agree with the rows. */
export function createFileDocument(
  rollCall: RollCall,
  storedPeople: RollCallPerson[],
  language: ReportLanguage,
  timeZone: string,
): DocumentTask['document'] {
  const reportText = TEXT_BY_LANGUAGE[language];
  const {title, statuses, limitation} = reportText.rollCall;
  const text = FILE_TEXT_BY_LANGUAGE[language];
  const {compare} = new Intl.Collator(reportText.locale);
  const formatTime = (time: string) =>
    DateTime.fromISO(time, {zone: timeZone}).toFormat('yyyy-MM-dd HH:mm:ss');
  const people = storedPeople.filter(({status}) => status !== 'removed');
  const safeCount = people.filter(({status}) => status === 'safe').length;
  const {endedAt, offlineDoorNames} = rollCall;

  return {
    timeZone,
    summary: {
      title: `${title} · ${rollCall.siteName}`,
      period: formatTime(rollCall.startedAt),
      scope: [
        {
          label: text.status,
          value: `${statuses.missing} ${people.length - safeCount} · ${statuses.safe} ${safeCount}`,
        },
      ],
      fields: [
        {label: text.since, value: formatTime(rollCall.since)},
        {
          label: text.started,
          value: `${formatTime(rollCall.startedAt)} · ${rollCall.startedBy}`,
        },
        endedAt === null
          ? {label: text.running, value: formatTime(new Date().toISOString())}
          : {
              label: text.ended,
              value: `${formatTime(endedAt)} · ${rollCall.endedBy}`,
            },
        ...(offlineDoorNames.length > 0
          ? [{label: text.offlineDoors, value: offlineDoorNames.join(', ')}]
          : []),
        {label: text.note, value: limitation},
      ],
    },
    columns: [
      {header: text.name, valueType: 'text'},
      {header: text.status, valueType: 'text'},
      {header: text.lastDoor, valueType: 'text'},
      {header: text.lastEntry, valueType: 'dateTime'},
      {header: text.safeAt, valueType: 'dateTime'},
      {header: text.markedBy, valueType: 'text'},
      {header: text.addedBy, valueType: 'text'},
    ],
    rows: people
      .toSorted(
        (first, second) =>
          STATUS_ORDER.indexOf(first.status) -
            STATUS_ORDER.indexOf(second.status) ||
          compare(first.name ?? '', second.name ?? ''),
      )
      .map(person => [
        person.name ?? `${reportText.columns.cardNumber} ${person.cardNumber}`,
        person.status === 'reentered'
          ? `${statuses.missing} · ${statuses.reentered}`
          : statuses[person.status === 'safe' ? 'safe' : 'missing'],
        person.lastDoorName ?? null,
        person.lastEntryAt ? formatTime(person.lastEntryAt) : null,
        person.safeAt ? formatTime(person.safeAt) : null,
        person.assemblyPointName ?? person.markedBy ?? null,
        person.addedBy ?? null,
      ]),
  };
}
