import escapeHtml from 'escape-html';
import {DateTime} from 'luxon';
import type {Installation} from '../../installation/definition.js';
import {TEXT_BY_LANGUAGE} from '../../reports/text/index.js';
import type {AlertGroup, StoredRule} from '../schemas.js';
import type {MessageContent} from './messageRepository.js';
import {ALERT_TEXT_BY_LANGUAGE} from './text.js';

type Rule = Pick<StoredRule, 'id' | 'name' | 'language'>;

const HEADLINE_GROUP_COUNT = 2;

function convertToSingleLine(text: string): string {
  return text.replace(/[\p{Control}\p{Zl}\p{Zp}]+/gu, ' ');
}

/** Names no cardholder, because a locked phone shows the text. Every time has its date, because a retry or a backlog can deliver it on a later day. */
function describeMessage(
  rule: Rule,
  message: MessageContent,
  {sites, timeZone}: Installation,
) {
  const text = ALERT_TEXT_BY_LANGUAGE[rule.language];
  const {locale, eventTypes} = TEXT_BY_LANGUAGE[rule.language];

  function describeTime({firstTime, lastTime, isLate}: AlertGroup): string {
    const first = DateTime.fromISO(firstTime, {zone: timeZone, locale});
    const last = DateTime.fromISO(lastTime, {zone: timeZone, locale});
    const format = 'ccc d LLL HH:mm';
    const time = first.hasSame(last, 'minute')
      ? first.toFormat(format)
      : text.formatTimeSpan(
          first.toFormat(format),
          last.toFormat(first.hasSame(last, 'day') ? 'HH:mm' : format),
        );
    return isLate ? text.formatLateTime(time) : time;
  }

  function describeGroup(group: AlertGroup): string {
    const site = sites.find(({id}) => id === group.siteId);
    const parts = [
      eventTypes[group.type],
      group.sourceName,
      sites.length > 1 && site?.id !== group.sourceId && site?.name,
      group.eventCount > 1 &&
        text.formatEventCount(group.eventCount.toLocaleString(locale)),
      describeTime(group),
    ];
    return convertToSingleLine(parts.filter(Boolean).join(' · '));
  }

  /** Describes the events beyond the first `groupCount` groups, if there are any. */
  function describeRemainder(groupCount: number): string[] {
    const remainingCount = message.groups
      .slice(0, groupCount)
      .reduce((count, group) => count - group.eventCount, message.eventCount);
    return remainingCount > 0
      ? [text.formatRemainder(remainingCount.toLocaleString(locale))]
      : [];
  }

  const groupLines = message.groups.map(describeGroup);
  const prefix = {
    alert: '',
    summary: text.summaryPrefix,
    escalation: text.escalationPrefix,
    test: text.test,
  }[message.kind];
  return {
    headline:
      prefix +
      [
        ...groupLines.slice(0, HEADLINE_GROUP_COUNT),
        ...describeRemainder(HEADLINE_GROUP_COUNT),
      ].join('; '),
    detailLines:
      groupLines.length > HEADLINE_GROUP_COUNT
        ? [...groupLines, ...describeRemainder(groupLines.length)]
        : [],
    footer: convertToSingleLine(text.formatFooter(rule.name, timeZone)),
  };
}

export function composeMail(
  rule: Rule,
  message: MessageContent,
  installation: Installation,
) {
  const {headline, detailLines, footer} = describeMessage(
    rule,
    message,
    installation,
  );
  const listItems = detailLines.map(line => `<li>${escapeHtml(line)}</li>`);
  return {
    subject: headline,
    text: [headline, detailLines.join('\n'), footer]
      .filter(Boolean)
      .join('\n\n'),
    html: `<div lang="${rule.language}" style="font:15px/1.4 system-ui,sans-serif;color:#12151d">
<p style="margin:0;color:#6d51e6;font-weight:600">Lintel</p>
<h1 style="margin:4px 0;font-size:20px">${escapeHtml(headline)}</h1>
${listItems.length > 0 ? `<ul>${listItems.join('')}</ul>` : ''}
<p style="color:#5b6475">${escapeHtml(footer)}</p>
</div>`,
  };
}

export function composeWebhookPayload(
  rule: Rule,
  message: MessageContent,
  installation: Installation,
) {
  const {kind, createdAt, groups, eventCount} = message;
  const {headline} = describeMessage(rule, message, installation);
  return {
    type: `lintel.${kind}`,
    timestamp: createdAt,
    text: headline,
    data: {rule: {id: rule.id, name: rule.name}, eventCount, groups},
  };
}
