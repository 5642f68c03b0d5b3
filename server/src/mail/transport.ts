import {isIPv4} from 'node:net';
import {createTransport, type SendMailOptions} from 'nodemailer';
import {classifyMailError, type MailFailure} from './failure.js';

export type MailSettings = {smtpUrl?: string; senderAddress?: string};

function isLoopbackUrl(smtpUrl: string): boolean {
  const hostname = new URL(smtpUrl).hostname.toLowerCase();
  return isIPv4(hostname)
    ? hostname.startsWith('127.')
    : hostname === 'localhost' || hostname === '[::1]';
}

/** No query parameter of `smtpUrl` can switch `requireTLS` off. */
function createMailTransport(smtpUrl: string) {
  return createTransport({
    url: smtpUrl,
    requireTLS: !isLoopbackUrl(smtpUrl),
    connectionTimeout: 15_000,
    greetingTimeout: 15_000,
    socketTimeout: 120_000,
  });
}

/** Resolves with null when the mail server accepted `message` for every recipient. Rejects only when `message.signal` aborts. */
export async function sendMail(
  {smtpUrl, senderAddress}: MailSettings,
  message: Omit<SendMailOptions, 'from'>,
): Promise<MailFailure | null> {
  if (!smtpUrl || !senderAddress) {
    return {
      cause: 'mailNotConfigured',
      isTemporary: false,
      detail: 'SMTP_URL is not set',
    };
  }
  try {
    const {rejected} = await createMailTransport(smtpUrl).sendMail({
      ...message,
      from: {name: 'Lintel', address: senderAddress},
    });
    return rejected.length === 0
      ? null
      : {
          cause: 'recipientsRefused',
          // The other recipients have the message, so a retry would duplicate it.
          isTemporary: false,
          refusedRecipients: rejected,
          detail: `${rejected.length} recipient(s) refused`,
        };
  } catch (error) {
    message.signal?.throwIfAborted();
    return classifyMailError(error);
  }
}

/** Connects, negotiates TLS and logs in, without sending a message. Resolves with null on success. */
export function verifyMailServer(smtpUrl: string): Promise<MailFailure | null> {
  return createMailTransport(smtpUrl)
    .verify()
    .then(() => null, classifyMailError);
}
