import {describe, expect, it} from 'vitest';
import {describeAuditChanges} from '../../src/reports/contents/auditChanges.js';
import {TEXT_BY_LANGUAGE} from '../../src/reports/text/index.js';

describe('describeAuditChanges', () => {
  it.each([
    [
      'the fields of a creation that have a value',
      null,
      {number: '1', expiresOn: null, hasPin: true},
      'Card number: 1 · Has a PIN: Yes',
    ],
    [
      'a cleared value',
      {expiresOn: '2026-07-01'},
      {expiresOn: null},
      'Expiry date: 2026-07-01 → Not set',
    ],
    [
      'added and removed items',
      {accessLevels: ['A', 'B']},
      {accessLevels: ['B', 'C']},
      'Access levels: + C, − A',
    ],
    [
      'a command with the state that it found',
      {state: 'locked'},
      {command: 'unlock'},
      'Previous state: Locked · Command: Unlock',
    ],
    [
      'a name that equals a state code unchanged',
      null,
      {lastName: 'free'},
      'Last name: free',
    ],
    [
      'an instant in the time zone of the installation',
      null,
      {eventTime: '2026-07-01T22:30:00.000Z'},
      'Time of the event: 2026-07-02 00:30:00',
    ],
  ])('shows %s', (_, before, after, expected) => {
    expect(
      describeAuditChanges(
        {before, after},
        TEXT_BY_LANGUAGE.en.audit,
        'Europe/Paris',
      ),
    ).toBe(expected);
  });
});
