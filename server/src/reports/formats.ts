import type {ReportFormat, ReportRequest} from './schemas.js';

export const REPORT_FORMATS = {
  pdf: {contentType: 'application/pdf', maxRowCount: 20_000},
  csv: {contentType: 'text/csv', maxRowCount: 500_000},
  xlsx: {
    contentType:
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    maxRowCount: 500_000,
  },
} satisfies Record<ReportFormat, {contentType: string; maxRowCount: number}>;

/** For example `door-events_2027-01-01_2027-01-31.pdf`. */
export function getReportFileName(request: ReportRequest): string {
  const typeName = request.type.replaceAll(/[A-Z]/g, '-$&').toLowerCase();
  return `${typeName}_${request.from}_${request.to}.${request.format}`;
}
