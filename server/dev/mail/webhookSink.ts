import {randomBytes} from 'node:crypto';
import {createServer} from 'node:http';
import express from 'express';
import {Webhook as Verifier} from 'standardwebhooks';
import {z} from 'zod';
import {closeHttpServer, listenOnPort} from '../../src/http/listener.js';
import type {Webhook} from '../../src/installation/webhook.js';

const MAX_CALL_COUNT = 50;

const payloadSchema = z.looseObject({type: z.string(), text: z.string()});
const headersSchema = z.record(z.string(), z.string());

export type WebhookCall = {
  webhookId: string;
  receivedAt: string;
  headers: Record<string, string>;
  payload: z.infer<typeof payloadSchema>;
  responseStatus: number;
};

export type WebhookSink = Awaited<ReturnType<typeof startWebhookSink>>;

/**
 * Starts an HTTP server on a free loopback port that keeps the correctly signed calls in memory.
 * By default it answers 503 to the ids that start with "failing", to show a failed delivery.
 */
export async function startWebhookSink(
  getResponseStatus: (webhookId: string) => number | Promise<number> = id =>
    id.startsWith('failing') ? 503 : 204,
) {
  const secret = `whsec_${randomBytes(24).toString('base64')}`;
  const calls: WebhookCall[] = [];
  const app = express().post(
    '/:webhookId',
    express.raw({type: 'application/json'}),
    async (request, response) => {
      const {webhookId} = request.params;
      const headers = headersSchema.parse(request.headers);
      const payload = payloadSchema.parse(
        new Verifier(secret).verify(request.body, headers),
      );
      const receivedAt = new Date().toISOString();
      const responseStatus = await getResponseStatus(webhookId);
      calls.unshift({webhookId, receivedAt, headers, payload, responseStatus});
      calls.splice(MAX_CALL_COUNT);
      response.location('/redirected').sendStatus(responseStatus);
    },
  );
  const httpServer = createServer(app);
  const port = await listenOnPort(httpServer, '127.0.0.1', 0);

  return {
    /** Newest first. */
    calls,
    createWebhook: (id: string, name = id): Webhook => ({
      id,
      name,
      url: `http://127.0.0.1:${port}/${id}`,
      secret,
    }),
    stop: () => closeHttpServer(httpServer),
  };
}
