import {Readable} from 'node:stream';
import {createTransport} from 'nodemailer';
import {z} from 'zod';
import {readReportFile} from '../fileRepository.js';
import {getReportFileName, REPORT_FORMATS} from '../formats.js';
import type {StoredReportJob} from '../jobRepository.js';
import type {ReportFailure} from '../schemas.js';
import type {ReportWorkerContext} from '../workerContext.js';
import {composeMail} from './composeMail.js';

const MAX_ATTACHMENT_BYTE_COUNT = 15_000_000;
const SMTP_LOGIN_REQUIRED = 530;
const SMTP_MESSAGE_TOO_LARGE = 552;

type DeliveryFailure = {
  error: ReportFailure;
  isTemporary?: boolean;
  refusedRecipients?: string[];
};

/** The fields that nodemailer adds to its errors. */
const smtpErrorSchema = z
  .object({
    code: z.string(),
    responseCode: z.number(),
    rejected: z.array(z.string()),
  })
  .partial();

/** Returns null when the mail server accepted the mail for every recipient. */
export async function deliverReport(
  context: ReportWorkerContext,
  job: StoredReportJob,
  signal: AbortSignal,
): Promise<DeliveryFailure | null> {
  const {smtpUrl, senderAddress} = context.config.mail;
  const byteCount = job.fileByteCount ?? 0;
  if (!smtpUrl || !senderAddress) {
    return {error: 'mailNotConfigured'};
  }
  if (byteCount > MAX_ATTACHMENT_BYTE_COUNT) {
    return {error: 'fileTooLarge'};
  }

  try {
    const {rejected} = await createTransport({
      url: smtpUrl,
      connectionTimeout: 15_000,
      greetingTimeout: 15_000,
      socketTimeout: 120_000,
    }).sendMail({
      from: {name: 'Lintel', address: senderAddress},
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
    return rejected.length > 0
      ? {error: 'recipientsRefused', refusedRecipients: rejected}
      : null;
  } catch (error) {
    signal.throwIfAborted();
    context.logger.warn({err: error, jobId: job.id}, 'Mail delivery failed');
    return classifySmtpError(error);
  }
}

function classifySmtpError(error: unknown): DeliveryFailure {
  const {code, responseCode, rejected} = smtpErrorSchema.parse(error);
  // Only a 5xx reply is permanent; a 4xx reply or no reply asks for a retry.
  const isTemporary = responseCode === undefined || responseCode < 500;
  if (rejected?.length) {
    return {
      error: 'recipientsRefused',
      refusedRecipients: rejected,
      isTemporary,
    };
  }
  if (responseCode === SMTP_MESSAGE_TOO_LARGE) {
    return {error: 'fileTooLarge'};
  }
  if (code === 'EAUTH' || responseCode === SMTP_LOGIN_REQUIRED) {
    return {error: 'mailLoginRefused', isTemporary};
  }
  return {
    error: responseCode ? 'messageRefused' : 'mailServerUnreachable',
    isTemporary,
  };
}
