import {describe, expect, it} from 'vitest';
import {readWebhooks} from '../../src/siteFile/webhooks.js';

const ENTRY = {id: 'guards-chat', name: 'Chat'};
const ENVIRONMENT = {
  WEBHOOK_GUARDS_CHAT_URL: 'http://127.0.0.1/hooks/token',
  WEBHOOK_GUARDS_CHAT_SECRET: `whsec_${'A'.repeat(32)}`,
};

describe('readWebhooks', () => {
  it('completes an entry from the variables of its id', () => {
    expect(readWebhooks([ENTRY], ENVIRONMENT).webhooks).toEqual([
      {
        ...ENTRY,
        url: ENVIRONMENT.WEBHOOK_GUARDS_CHAT_URL,
        secret: ENVIRONMENT.WEBHOOK_GUARDS_CHAT_SECRET,
      },
    ]);
  });

  it.each([
    ['WEBHOOK_GUARDS_CHAT_SECRET', undefined],
    ['WEBHOOK_GUARDS_CHAT_SECRET', 'whsec_c2hvcnQ='],
    ['WEBHOOK_GUARDS_CHAT_URL', undefined],
    ['WEBHOOK_GUARDS_CHAT_URL', 'ftp://127.0.0.1/'],
    ['WEBHOOK_GUARDS_CHAT_TOKEN', 'two\nlines'],
  ])('omits the webhook and names %s when it is %j', (variableName, value) => {
    expect(
      readWebhooks([ENTRY], {...ENVIRONMENT, [variableName]: value}),
    ).toEqual({
      webhooks: [],
      errors: [{id: ENTRY.id, detail: expect.stringContaining(variableName)}],
    });
  });
});
