/**
 * What the server and the app need to know of each report type.
 * - `permissions`: all are required to request the report or read its file.
 * - `scopeFields`: the request fields that may limit it.
 * - `periodType`: whether the period selects rows by their time, or from the history the cards that were valid or had access.
 * - `sources`: the records whose start cuts the period. All sites share `cards`.
 */
export const REPORT_TYPES = {
  cardList: {
    permissions: ['cards.view'],
    scopeFields: [],
    periodType: 'validity',
    sources: ['cards'],
  },
  doorEvents: {
    permissions: ['events.view'],
    scopeFields: ['doorId', 'cardId', 'eventTypes'],
    periodType: 'time',
    sources: ['events'],
  },
  accessLevelMembers: {
    permissions: ['cards.view', 'levels.view'],
    scopeFields: [],
    periodType: 'validity',
    sources: ['cards'],
  },
  doorAccess: {
    permissions: ['cards.view', 'levels.view', 'events.view'],
    scopeFields: ['doorId'],
    periodType: 'access',
    sources: ['grants'],
  },
  alarmHistory: {
    permissions: ['events.view'],
    scopeFields: ['doorId', 'eventTypes'],
    periodType: 'time',
    sources: ['events'],
  },
  auditTrail: {
    permissions: ['audit.view'],
    scopeFields: [],
    periodType: 'time',
    sources: [],
  },
  unusedCards: {
    permissions: ['cards.view', 'events.view'],
    scopeFields: [],
    periodType: 'time',
    sources: ['cards', 'events'],
  },
  summary: {
    permissions: ['events.view'],
    scopeFields: [],
    periodType: 'time',
    sources: ['events'],
  },
} as const;

export const SCOPE_FIELDS = ['doorId', 'cardId', 'eventTypes'] as const;

export type ReportType = keyof typeof REPORT_TYPES;

export const REPORT_TYPE_NAMES = Object.keys(REPORT_TYPES) as ReportType[];

export function hasScopeField(
  type: ReportType,
  field: (typeof SCOPE_FIELDS)[number],
): boolean {
  return REPORT_TYPES[type].scopeFields.some(name => name === field);
}
