import express from 'express';
import {createSinglePage} from '../../src/common/pagination.js';
import {renderInboxPage} from './inboxPage.js';
import type {MailSink, ReceivedMail} from './mailSink.js';
import type {WebhookSink} from './webhookSink.js';

export type MailListItem = ReturnType<typeof describeMail>;

/** Serves the mail at /mail and the webhook calls at /webhook-calls as JSON, and both as a page at /inbox. */
export function createMailRouter(
  sink: MailSink,
  webhookSink: WebhookSink,
): express.Router {
  const router = express.Router();
  router.get('/mail', (_request, response) => {
    response.json(createSinglePage(sink.messages.map(describeMail)));
  });
  router.get('/webhook-calls', (_request, response) => {
    response.json(createSinglePage(webhookSink.calls));
  });
  router.get('/inbox', (_request, response) => {
    response.send(
      renderInboxPage(sink.messages.map(describeMail), webhookSink.calls),
    );
  });
  router.get('/mail/:id/attachments/:index', (request, response) => {
    const mail = sink.messages.find(({id}) => id === request.params.id);
    const attachment = mail?.content.attachments[Number(request.params.index)];
    if (attachment) {
      response.attachment(attachment.filename).send(attachment.content);
    } else {
      response.sendStatus(404);
    }
  });
  return router;
}

function describeMail({id, receivedAt, recipients, content}: ReceivedMail) {
  return {
    id,
    receivedAt: receivedAt.toISOString(),
    recipients,
    subject: content.subject ?? '',
    text: content.text ?? '',
    html: content.html || '',
    attachments: content.attachments.map((attachment, index) => ({
      fileName: attachment.filename ?? '',
      contentType: attachment.contentType,
      byteCount: attachment.size,
      path: `/mail/${id}/attachments/${index}`,
    })),
  };
}
