export const AREA_BY_AUDIT_ACTION = {
  signIn: 'sessions',
  signOut: 'sessions',
  lockAccount: 'sessions',

  createOperator: 'operators',
  updateOperator: 'operators',
  resetPassword: 'operators',
  changePassword: 'operators',
  enableTwoStep: 'operators',
  disableTwoStep: 'operators',
  resetTwoStep: 'operators',
  useRecoveryCode: 'operators',
  endSessions: 'operators',

  commandDoor: 'doors',
  commandFloor: 'elevators',
  commandPartition: 'intrusion',
  startLockdown: 'lockdown',
  tightenLockdown: 'lockdown',
  endLockdown: 'lockdown',

  startRollCall: 'rollCalls',
  extendRollCall: 'rollCalls',
  markSafe: 'rollCalls',
  markMissing: 'rollCalls',
  addRollCallPerson: 'rollCalls',
  removeRollCallPerson: 'rollCalls',
  endRollCall: 'rollCalls',
  exportRollCall: 'rollCalls',

  adoptController: 'equipment',
  removeController: 'equipment',

  acknowledgeAlarm: 'events',
  commentOnAlarm: 'events',
  muteAlarm: 'events',
  unmuteAlarm: 'events',

  createCard: 'cards',
  updateCard: 'cards',
  deleteCard: 'cards',
  eraseCardholder: 'cards',
  replaceCard: 'cards',
  reportCardFound: 'cards',
  lendSpare: 'cards',
  endLoan: 'cards',
  importCard: 'cards',
  setCardPhoto: 'cards',
  removeCardPhoto: 'cards',

  createAccessLevel: 'levels',
  updateAccessLevel: 'levels',
  deleteAccessLevel: 'levels',
  deleteDisabledEntries: 'levels',

  createCalendarEntry: 'calendar',
  updateCalendarEntry: 'calendar',
  deleteCalendarEntry: 'calendar',

  createFloorPlan: 'floorPlans',
  updateFloorPlan: 'floorPlans',
  deleteFloorPlan: 'floorPlans',

  createAlertRule: 'alerts',
  updateAlertRule: 'alerts',
  deleteAlertRule: 'alerts',
  testAlertRule: 'alerts',

  requestReport: 'reports',
  downloadReport: 'reports',
  createReportSchedule: 'reports',
  updateReportSchedule: 'reports',
  pauseReportSchedule: 'reports',
  resumeReportSchedule: 'reports',
  deleteReportSchedule: 'reports',
  runReportSchedule: 'reports',

  viewVideo: 'video',
} as const;

export type AuditAction = keyof typeof AREA_BY_AUDIT_ACTION;
