import {z} from 'zod';

export const MAIL_FAILURE_CAUSES = [
  'mailNotConfigured',
  'mailServerUnreachable',
  'mailEncryptionUnavailable',
  'mailCertificateInvalid',
  'mailLoginRefused',
  'messageRefused',
  'recipientsRefused',
  'fileTooLarge',
] as const;

type MailFailureCause = (typeof MAIL_FAILURE_CAUSES)[number];

export type MailFailure = {
  cause: MailFailureCause;
  /** True when sending the same message again can succeed. */
  isTemporary: boolean;
  refusedRecipients?: string[];
  /** The technical reason, for logs and the command-line tool. */
  detail: string;
};

const SMTP_LOGIN_REQUIRED = 530;
const SMTP_MESSAGE_TOO_LARGE = 552;

/** Matches Node's X509 verification codes and ERR_TLS_CERT_ALTNAME_INVALID. */
const CERTIFICATE_ERROR_CODE_PATTERN =
  /CERT|CRL|^UNABLE_TO_|^INVALID_(CA|PURPOSE)$|^PATH_LENGTH_EXCEEDED$|^HOSTNAME_MISMATCH$/;
const HANDSHAKE_ERROR_CODE_PATTERN = /^ERR_SSL_|^EPROTO$/;

/** The fields that nodemailer adds to its errors. `originalCode` is the socket's own code. */
const smtpErrorSchema = z
  .object({
    message: z.string(),
    code: z.string(),
    originalCode: z.string(),
    command: z.string(),
    responseCode: z.number(),
    rejected: z.array(z.string()),
  })
  .partial();

type SmtpError = z.infer<typeof smtpErrorSchema>;

export function classifyMailError(error: unknown): MailFailure {
  const smtpError = smtpErrorSchema.parse(error);
  const {responseCode, rejected, message = String(error)} = smtpError;
  const cause = getFailureCause(smtpError);
  return {
    cause,
    // A 4xx reply asks for a retry, and a 5xx reply is permanent.
    isTemporary: responseCode
      ? responseCode < 500
      : cause === 'mailServerUnreachable',
    refusedRecipients: cause === 'recipientsRefused' ? rejected : undefined,
    detail: message.trim(),
  };
}

export function isCertificateErrorCode(code: string): boolean {
  return CERTIFICATE_ERROR_CODE_PATTERN.test(code);
}

function getFailureCause(smtpError: SmtpError): MailFailureCause {
  const {code, originalCode = '', command, responseCode, rejected} = smtpError;
  if (isCertificateErrorCode(originalCode)) {
    return 'mailCertificateInvalid';
  }
  // A server that refuses EHLO has no STARTTLS.
  const isEhloRefused = command === 'EHLO' && (responseCode ?? 0) >= 500;
  if (
    command === 'STARTTLS' ||
    isEhloRefused ||
    HANDSHAKE_ERROR_CODE_PATTERN.test(originalCode)
  ) {
    return 'mailEncryptionUnavailable';
  }
  if (rejected?.length) {
    return 'recipientsRefused';
  }
  if (responseCode === SMTP_MESSAGE_TOO_LARGE) {
    return 'fileTooLarge';
  }
  if (code === 'EAUTH' || responseCode === SMTP_LOGIN_REQUIRED) {
    return 'mailLoginRefused';
  }
  return responseCode ? 'messageRefused' : 'mailServerUnreachable';
}
