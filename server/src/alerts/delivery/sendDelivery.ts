import {sendMail} from '../../mail/transport.js';
import {isMailRecipient} from '../../sharedRules/emailAddress.js';
import type {AlertContext} from '../context.js';
import type {DeliveryFailureCause, StoredRule} from '../schemas.js';
import {composeMail, composeWebhookPayload} from './composeMessage.js';
import type {PendingDelivery} from './deliveryRepository.js';
import {postWebhook} from './postWebhook.js';

const MAIL_TIMEOUT_MS = 30_000;
const WEBHOOK_TIMEOUT_MS = 15_000;
/** Retried: a connection that drops during STARTTLS gives `mailEncryptionUnavailable`, and a renewal ends `mailCertificateInvalid`. */
const TLS_CAUSES: DeliveryFailureCause[] = [
  'mailEncryptionUnavailable',
  'mailCertificateInvalid',
];

export type DeliveryContext = Pick<
  AlertContext,
  'config' | 'installation' | 'webhooks'
>;

export type DeliveryFailure = {
  cause: DeliveryFailureCause;
  /** True when sending the same message again can succeed. */
  isTemporary: boolean;
  httpStatus?: number;
  /** The technical reason, for the log. It must not contain a webhook's URL. */
  detail?: string;
};

/** Makes one attempt, and resolves with null on success. Rejects only when `stopSignal` aborts. */
export async function sendDelivery(
  context: DeliveryContext,
  rule: StoredRule,
  delivery: PendingDelivery,
  stopSignal: AbortSignal,
): Promise<DeliveryFailure | null> {
  const isMail = isMailRecipient(delivery.recipient);
  const timeoutController = new AbortController();
  const timer = setTimeout(
    () => timeoutController.abort(),
    isMail ? MAIL_TIMEOUT_MS : WEBHOOK_TIMEOUT_MS,
  );
  const signal = AbortSignal.any([stopSignal, timeoutController.signal]);
  try {
    const send = isMail ? sendAlertMail : sendAlertWebhook;
    return await send(context, rule, delivery, signal);
  } catch (error) {
    if (stopSignal.aborted || !timeoutController.signal.aborted) {
      throw error;
    }
    return {cause: 'timeout', isTemporary: true};
  } finally {
    clearTimeout(timer);
  }
}

async function sendAlertMail(
  {config, installation}: DeliveryContext,
  rule: StoredRule,
  delivery: PendingDelivery,
  signal: AbortSignal,
): Promise<DeliveryFailure | null> {
  const failure = await sendMail(config.mail, {
    to: delivery.recipient,
    signal,
    // RFC 3834: no out-of-office reply.
    headers: {'Auto-Submitted': 'auto-generated'},
    ...composeMail(rule, delivery.message, installation),
  });
  return (
    failure && {
      cause: failure.cause,
      isTemporary: failure.isTemporary || TLS_CAUSES.includes(failure.cause),
      detail: failure.detail,
    }
  );
}

async function sendAlertWebhook(
  {installation, webhooks}: DeliveryContext,
  rule: StoredRule,
  delivery: PendingDelivery,
  signal: AbortSignal,
): Promise<DeliveryFailure | null> {
  const webhook = webhooks.find(({id}) => id === delivery.recipient);
  return webhook
    ? postWebhook(
        webhook,
        delivery.id,
        composeWebhookPayload(rule, delivery.message, installation),
        signal,
      )
    : {cause: 'webhookRemoved', isTemporary: false};
}
