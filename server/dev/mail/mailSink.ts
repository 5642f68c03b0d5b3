import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser, type ParsedMail} from 'mailparser';
import {SMTPServer, type SMTPServerOptions} from 'smtp-server';

const MAX_MESSAGE_COUNT = 50;

export type ReceivedMail = {
  id: string;
  receivedAt: Date;
  recipients: string[];
  content: ParsedMail;
};

export type MailSink = {
  smtpUrl: string;
  /** Newest first. */
  messages: ReceivedMail[];
  stop: () => Promise<void>;
};

/**
 * Starts an SMTP server on a free loopback port that keeps mail in memory. It
 * refuses the addresses that start with "unknown", to show a failed delivery.
 */
export async function startMailSink(
  overrides: SMTPServerOptions = {},
): Promise<MailSink> {
  const messages: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo({address}, _session, callback) {
      callback(
        address.startsWith('unknown') ? new Error('No such mailbox') : null,
      );
    },
    onData(stream, session, callback) {
      simpleParser(stream).then(content => {
        messages.unshift({
          id: randomUUID(),
          receivedAt: new Date(),
          recipients: session.envelope.rcptTo.map(({address}) => address),
          content,
        });
        messages.splice(MAX_MESSAGE_COUNT);
        callback();
      }, callback);
    },
    ...overrides,
  });
  // Without a listener, a client that drops its connection is an uncaught exception.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
