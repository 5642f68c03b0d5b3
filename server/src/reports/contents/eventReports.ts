import type {DenialReason} from '../../access/decideAccess.js';
import {createSiteCondition} from '../../db/siteCondition.js';
import {MIN_ALARM_PRIORITY, type EventType} from '../../events/eventTypes.js';
import type {ReportText} from '../text/index.js';
import type {AlarmComment} from '../../events/schemas.js';
import type {ReportContent} from './content.js';
import {
  buildLocalTimeExpression,
  TIME_COLUMN,
  TIME_CONDITION,
  TIME_SELECT_ITEM,
  type TimedRow,
} from './timeColumn.js';

type EventRow = TimedRow & {
  type: EventType;
  sourceName: string;
  controllerTime: string | null;
  operatorName: string | null;
};

type DoorEventRow = EventRow & {
  cardNumber: string | null;
  cardholderName: string | null;
  denialReason: DenialReason | null;
};

type AlarmRow = EventRow & {
  priority: number;
  acknowledgedAt: string | null;
  acknowledgedBy: string | null;
  comment: string | null;
  comments: AlarmComment[] | null;
};

const EVENT_SELECT_LIST = `${TIME_SELECT_ITEM}, type, source_name AS "sourceName",
  details->>'controllerTime' AS "controllerTime", operator_name AS "operatorName"`;

/** The time column has the arrival of a record with `controllerTime`, so its title says so. */
function getEventTitle(
  {type, controllerTime}: EventRow,
  {text}: {text: ReportText},
): string {
  return controllerTime === null
    ? text.eventTypes[type]
    : `${text.eventTypes[type]} (${text.formatControllerTime(controllerTime.replace('T', ' '))})`;
}

export const doorEvents: ReportContent<DoorEventRow> = {
  selectList: `${EVENT_SELECT_LIST}, card_number AS "cardNumber", cardholder_name AS "cardholderName",
    denial_reason AS "denialReason"`,
  source: `events WHERE ${TIME_CONDITION}`,
  // The report of a cardholder also has the elevator floors, or it would misstate where the card was used.
  unscopedCondition: "source_type = 'door'",
  createSiteCondition: parameter => createSiteCondition('site_id', parameter),
  order: 'time, id',
  columns: [
    TIME_COLUMN,
    {name: 'door', getValue: row => row.sourceName},
    {name: 'event', getValue: getEventTitle},
    {name: 'cardholder', getValue: row => row.cardholderName},
    {name: 'cardNumber', getValue: row => row.cardNumber},
    {
      name: 'denialReason',
      getValue: (row, {text}) =>
        row.denialReason && text.denialReasons[row.denialReason],
    },
    {name: 'operator', getValue: row => row.operatorName},
  ],
};

export const alarmHistory: ReportContent<AlarmRow> = {
  selectList: `${EVENT_SELECT_LIST}, priority, ${buildLocalTimeExpression('acknowledged_at')} AS "acknowledgedAt",
    acknowledged_by AS "acknowledgedBy", acknowledgement_comment AS comment, comments`,
  source: `events WHERE priority >= ${MIN_ALARM_PRIORITY} AND ${TIME_CONDITION}`,
  createSiteCondition: parameter => createSiteCondition('site_id', parameter),
  order: 'time, id',
  columns: [
    TIME_COLUMN,
    {name: 'alarm', getValue: getEventTitle},
    {
      name: 'priority',
      getValue: (row, {text}) => text.priorities[row.priority] ?? null,
    },
    {name: 'source', getValue: row => row.sourceName},
    {
      name: 'acknowledgedAt',
      valueType: 'dateTime',
      getValue: row => row.acknowledgedAt,
    },
    {name: 'acknowledgedBy', getValue: row => row.acknowledgedBy},
    {name: 'comment', getValue: joinComments},
    {name: 'startedBy', getValue: row => row.operatorName},
  ],
};

/** The acknowledgement's comment, then each further one after its author's name. */
function joinComments({comment, comments}: AlarmRow): string | null {
  const furtherComments = (comments ?? []).map(
    further => `${further.operatorName}: ${further.comment}`,
  );
  return [comment, ...furtherComments].filter(Boolean).join('; ') || null;
}
