import {describe, expect, it} from 'vitest';
import {demoInstallation} from '../../dev/demoInstallation.js';
import {
  composeMail,
  composeWebhookPayload,
} from '../../src/alerts/delivery/composeMessage.js';
import type {AlertGroup, AlertMessage} from '../../src/alerts/schemas.js';
import {buildGroup, buildRule} from './fixtures.js';

const installation = {...demoInstallation, timeZone: 'Europe/Paris'};

function buildMessage(
  groups: AlertGroup[],
  kind: AlertMessage['kind'] = 'alert',
) {
  const eventCount = groups.reduce((sum, group) => sum + group.eventCount, 0);
  return {
    id: '1',
    kind,
    createdAt: '2027-01-11T09:00:00.000Z',
    groups,
    eventCount,
  };
}

function getSubject(message: ReturnType<typeof buildMessage>) {
  return composeMail(buildRule(), message, installation).subject;
}

describe('an alert message', () => {
  it('says what happened, where, and when in site time', () => {
    expect(getSubject(buildMessage([buildGroup()]))).toBe(
      'Door forced open · Server room · Head office · Mon 11 Jan 04:12',
    );
  });

  it('says when a backlog happened', () => {
    expect(getSubject(buildMessage([buildGroup({isLate: true})]))).toContain(
      'reported late, happened Mon 11 Jan 04:12',
    );
  });

  it('gives the count and time span in a summary', () => {
    const group = buildGroup({
      eventCount: 40,
      lastTime: '2027-01-11T03:17:00.000Z',
    });

    expect(getSubject(buildMessage([group], 'summary'))).toMatch(
      /^Summary: .* 40 times · Mon 11 Jan 04:12 to 04:17$/,
    );
  });

  it('counts the groups beyond its headline, and lists them in the body', () => {
    const groups = ['A', 'B', 'Roof'].map(sourceName =>
      buildGroup({sourceName}),
    );

    const {subject, text} = composeMail(
      buildRule(),
      buildMessage(groups),
      installation,
    );

    expect(subject).toMatch(/; and 1 more$/);
    expect(text).toContain('Roof');
  });

  it("is in the rule's language", () => {
    const {subject} = composeMail(
      buildRule({language: 'fr'}),
      buildMessage([buildGroup()]),
      installation,
    );

    expect(subject).toMatch(/^Porte forcée .* lun\. 11 janv\./);
  });

  it('keeps a line break in a name out of the subject', () => {
    const group = buildGroup({sourceName: 'Roof\r\nBcc: x'});

    expect(getSubject(buildMessage([group]))).toContain('Roof Bcc: x');
  });

  it('escapes names in HTML', () => {
    const {html} = composeMail(
      buildRule({name: '<b>'}),
      buildMessage([buildGroup({sourceName: '<b>'})]),
      installation,
    );

    expect(html).not.toContain('<b>');
  });

  it("gives a webhook the mail's subject as its text", () => {
    const message = buildMessage([buildGroup()]);

    expect(composeWebhookPayload(buildRule(), message, installation).text).toBe(
      getSubject(message),
    );
  });
});
