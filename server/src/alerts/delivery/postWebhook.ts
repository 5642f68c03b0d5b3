import {z} from 'zod';
import type {Webhook} from '../../installation/webhook.js';
import {isCertificateErrorCode} from '../../mail/failure.js';
import type {DeliveryFailure} from './sendDelivery.js';

const HTTP_GONE = 410;

const fetchErrorSchema = z.object({cause: z.object({code: z.string()})});

/** Posts `payload` with a Standard Webhooks signature. Every attempt of a delivery has the same `messageId`, so that the receiver can drop a repeat. Rejects only when `signal` aborts. */
export async function postWebhook(
  {url, secret, bearerToken}: Webhook,
  messageId: string,
  payload: object,
  signal: AbortSignal,
): Promise<DeliveryFailure | null> {
  const {Webhook: Signer} = await import('standardwebhooks');
  const body = JSON.stringify(payload);
  const now = new Date();
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'user-agent': 'Lintel',
        'webhook-id': messageId,
        'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
        'webhook-signature': new Signer(secret).sign(messageId, now, body),
        ...(bearerToken && {authorization: `Bearer ${bearerToken}`}),
      },
      body,
      // Following a redirect would send the alarm to an address that the installer did not name.
      redirect: 'manual',
      signal,
    });
    await response.body?.cancel().catch(() => {});
    return classifyStatus(response.status);
  } catch (error) {
    signal.throwIfAborted();
    const code = fetchErrorSchema.safeParse(error).data?.cause.code ?? '';
    return {
      cause: isCertificateErrorCode(code)
        ? 'webhookCertificateInvalid'
        : 'webhookUnreachable',
      isTemporary: true,
      detail: code,
    };
  }
}

/** A 4xx status is retried too, because a proxy answers 404 while its service restarts. */
function classifyStatus(httpStatus: number): DeliveryFailure | null {
  if (httpStatus < 300) {
    return null;
  }
  return httpStatus < 400
    ? {cause: 'webhookRedirected', isTemporary: false, httpStatus}
    : {
        cause: 'webhookRefused',
        isTemporary: httpStatus !== HTTP_GONE,
        httpStatus,
      };
}
