import type {StoredReportJob} from './jobRepository.js';
import type {ReportFormat} from './schemas.js';

const MAX_SLUG_LENGTH = 40;

export const REPORT_FORMATS = {
  pdf: {contentType: 'application/pdf', maxRowCount: 20_000},
  csv: {contentType: 'text/csv', maxRowCount: 500_000},
  xlsx: {
    contentType:
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    maxRowCount: 500_000,
  },
} satisfies Record<ReportFormat, {contentType: string; maxRowCount: number}>;

/** For example `door-events_server-room_2027-01-01_2027-01-31.pdf`. */
export function getReportFileName(job: StoredReportJob): string {
  const slugs = [
    job.type.replaceAll(/[A-Z]/g, ' $&'),
    job.scope.door?.name,
    job.scope.cardholder?.name,
  ].map(createSlug);
  return `${[...slugs.filter(Boolean), job.from, job.to].join('_')}.${job.format}`;
}

/** ASCII only, which every mail client and file system accepts. Empty for a name in another script. */
function createSlug(name = ''): string {
  const unaccentedName = name.normalize('NFKD').replaceAll(/\p{Mark}/gu, '');
  const words = unaccentedName.toLowerCase().match(/[a-z\d]+/g) ?? [];
  return words.join('-').slice(0, MAX_SLUG_LENGTH);
}
