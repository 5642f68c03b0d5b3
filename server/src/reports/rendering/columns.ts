import {getDisplayState} from '../../cards/readService.js';
import type {CardRow, RowByReportType} from '../rowRepository.js';
import type {ReportType} from '../schemas.js';
import type {ReportText} from '../text/index.js';
import {describeAuditChanges} from './auditChanges.js';
import type {ReportColumn} from './reportDocument.js';

type ColumnDefinition<Row> = {
  name: keyof ReportText['columns'];
  valueType?: ReportColumn['valueType'];
  getValue: (row: Row, text: ReportText, localDate: string) => string | null;
};

const TIME_COLUMN: ColumnDefinition<{localTime: string}> = {
  name: 'time',
  valueType: 'dateTime',
  getValue: row => row.localTime,
};

const CARD_COLUMNS: ColumnDefinition<CardRow>[] = [
  {name: 'firstName', getValue: row => row.firstName},
  {name: 'lastName', getValue: row => row.lastName},
  {name: 'cardNumber', getValue: row => row.number},
  {
    name: 'state',
    getValue: (row, text, localDate) =>
      text.cardStates[getDisplayState(row, localDate)],
  },
  {name: 'validFrom', valueType: 'date', getValue: row => row.validFrom},
  {name: 'expiresOn', valueType: 'date', getValue: row => row.expiresOn},
];

export const COLUMNS_BY_REPORT_TYPE: {
  [Type in ReportType]: ColumnDefinition<RowByReportType[Type]>[];
} = {
  cardList: [
    ...CARD_COLUMNS,
    {name: 'accessLevels', getValue: row => row.accessLevelNames},
  ],
  accessLevelMembers: [
    {name: 'accessLevel', getValue: row => row.accessLevelName},
    ...CARD_COLUMNS,
  ],
  doorEvents: [
    TIME_COLUMN,
    {name: 'door', getValue: row => row.sourceName},
    {name: 'event', getValue: (row, text) => text.eventTypes[row.type]},
    {name: 'cardholder', getValue: row => row.cardholderName},
    {name: 'cardNumber', getValue: row => row.cardNumber},
    {
      name: 'denialReason',
      getValue: (row, text) =>
        row.denialReason && text.denialReasons[row.denialReason],
    },
    {name: 'operator', getValue: row => row.operatorName},
  ],
  alarmHistory: [
    TIME_COLUMN,
    {name: 'alarm', getValue: (row, text) => text.eventTypes[row.type]},
    {
      name: 'priority',
      getValue: (row, text) => text.priorities[row.priority] ?? null,
    },
    {name: 'source', getValue: row => row.sourceName},
    {
      name: 'acknowledgedAt',
      valueType: 'dateTime',
      getValue: row => row.acknowledgedAt,
    },
    {name: 'acknowledgedBy', getValue: row => row.acknowledgedBy},
    {name: 'comment', getValue: row => row.comment},
  ],
  auditTrail: [
    TIME_COLUMN,
    {
      name: 'operator',
      getValue: (row, text) => row.operatorName ?? text.audit.commandLine,
    },
    {name: 'action', getValue: (row, text) => text.audit.actions[row.action]},
    {name: 'target', getValue: row => row.targetName},
    {
      name: 'details',
      getValue: (row, text) =>
        describeAuditChanges(row.before, row.after, text),
    },
  ],
};
