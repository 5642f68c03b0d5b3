import type {ReportJob} from '../../src/api/reports';
import type {ReportSchedule} from '../../src/api/reportSchedules';

export function buildReportJob(overrides: Partial<ReportJob> = {}): ReportJob {
  return {
    id: 'job-1',
    type: 'cardList',
    from: '2026-12-01',
    to: '2026-12-31',
    scope: {},
    format: 'xlsx',
    recipients: ['ops@example.com', 'hr@example.com'],
    status: 'sent',
    refusedRecipients: [],
    requesterName: 'Dana Whitfield',
    rowCount: 1200,
    file: {
      name: 'card-list.xlsx',
      contentType: 'application/zip',
      byteCount: 1_250_000,
      expiresAt: '2027-01-17T09:00:00Z',
    },
    createdAt: '2027-01-10T09:00:00Z',
    ...overrides,
  };
}

export function buildReportSchedule(
  overrides: Partial<ReportSchedule> = {},
): ReportSchedule {
  return {
    id: 'schedule-1',
    type: 'summary',
    scope: {},
    format: 'pdf',
    recipients: ['ops@example.com'],
    frequency: 'monthly',
    ownerId: 'colleague',
    ownerName: 'Priya Nair',
    isPaused: false,
    nextRun: {
      time: '2027-02-01T00:15:00Z',
      from: '2027-01-01',
      to: '2027-01-31',
    },
    lastJob: null,
    revision: 1,
    createdAt: '2026-12-10T09:00:00Z',
    ...overrides,
  };
}
