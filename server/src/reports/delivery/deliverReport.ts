import {Readable} from 'node:stream';
import {sendMail} from '../../mail/transport.js';
import {readReportFile} from '../fileRepository.js';
import {getReportFileName, REPORT_FORMATS} from '../formats.js';
import type {StoredReportJob} from '../jobRepository.js';
import type {ReportFailure} from '../schemas.js';
import type {ReportWorkerContext} from '../workerContext.js';
import {composeMail} from './composeMail.js';

const MAX_ATTACHMENT_BYTE_COUNT = 15_000_000;

type DeliveryFailure = {
  error: ReportFailure;
  isTemporary?: boolean;
  refusedRecipients?: string[];
};

/** Returns null when the mail server accepted the mail for every recipient. */
export async function deliverReport(
  context: ReportWorkerContext,
  job: StoredReportJob,
  signal: AbortSignal,
): Promise<DeliveryFailure | null> {
  const byteCount = job.fileByteCount ?? 0;
  if (byteCount > MAX_ATTACHMENT_BYTE_COUNT) {
    return {error: 'fileTooLarge'};
  }
  const failure = await sendMail(context.config.mail, {
    to: job.recipients,
    signal,
    ...composeMail(job, context.installation),
    attachments: [
      {
        filename: getReportFileName(job),
        contentType: REPORT_FORMATS[job.format].contentType,
        contentTransferEncoding: 'base64',
        content: Readable.from(
          readReportFile(context.database, job.id, byteCount),
        ),
      },
    ],
  });
  if (!failure) {
    return null;
  }
  const {cause, detail, isTemporary, refusedRecipients} = failure;
  context.logger.warn({jobId: job.id, cause, detail}, 'Mail delivery failed');
  return {error: cause, isTemporary, refusedRecipients};
}
