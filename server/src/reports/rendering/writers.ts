import type {ReportFormat} from '../schemas.js';
import type {ReportWriter} from './reportDocument.js';

// Each writer's library takes a noticeable time to load, so only one is imported.
export const WRITER_LOADERS: Record<ReportFormat, () => Promise<ReportWriter>> =
  {
    pdf: async () => (await import('./pdfWriter.js')).writePdf,
    csv: async () => (await import('./csvWriter.js')).writeCsv,
    xlsx: async () => (await import('./xlsxWriter.js')).writeXlsx,
  };
