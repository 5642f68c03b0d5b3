import escapeHtml from 'escape-html';
import type {MailListItem} from './routes.js';
import type {WebhookCall} from './webhookSink.js';

export function renderInboxPage(
  messages: MailListItem[],
  calls: WebhookCall[],
): string {
  const items = [...messages, ...calls]
    .sort((left, right) => right.receivedAt.localeCompare(left.receivedAt))
    .map((item, index) =>
      'webhookId' in item
        ? renderCall(item, index)
        : renderMessage(item, index),
    );
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>Lintel dev inbox</title>
<style>
  body { max-width: 760px; margin: 32px auto; padding: 0 16px; background: #0b0d13; color: #f4f6fb; font: 15px/1.4 system-ui, sans-serif }
  details { margin: 12px 0; padding: 16px; border: 1px solid #242a38; border-radius: 16px; background: #12151d }
  summary { cursor: pointer; font-weight: 600 }
  p, small { color: #aab2c2 }
  small { display: block; font-weight: 400 }
  a { color: #cbbfff }
  pre { overflow-x: auto }
  iframe { margin-top: 12px; width: 100%; height: 290px; border: 0; border-radius: 8px; background: white }
</style>
<h1>Dev inbox</h1>
<p>Mail and webhook calls from the dev server stop here. An address that starts with “unknown” is refused, and so is a webhook whose id starts with “failing”.</p>
${items.join('') || '<p>Nothing yet. Send a report or a test alert from the app, then reload this page.</p>'}
</html>`;
}

function formatTime(instant: string): string {
  return new Date(instant).toLocaleString('en-GB');
}

function renderMessage(message: MailListItem, index: number): string {
  const attachmentLinks = message.attachments.map(
    ({path, fileName, byteCount}) =>
      `<p><a href="${path}">${escapeHtml(fileName)}</a> · ${Math.ceil(byteCount / 1000)} kB</p>`,
  );
  return `<details ${index === 0 ? 'open' : ''}>
  <summary>${escapeHtml(message.subject)}
    <small>To ${escapeHtml(message.recipients.join(', '))} · ${formatTime(message.receivedAt)}</small></summary>
  <iframe sandbox title="Message" srcdoc="${escapeHtml(message.html)}"></iframe>
  ${attachmentLinks.join('')}
</details>`;
}

function renderCall(call: WebhookCall, index: number): string {
  return `<details ${index === 0 ? 'open' : ''}>
  <summary>${escapeHtml(call.payload.text)}
    <small>To webhook ${escapeHtml(call.webhookId)} · ${formatTime(call.receivedAt)} · signature verified · answered ${call.responseStatus}</small></summary>
  <pre>${escapeHtml(JSON.stringify(call.payload, null, 2))}</pre>
</details>`;
}
