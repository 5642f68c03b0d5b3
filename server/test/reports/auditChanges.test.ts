import {describe, expect, it} from 'vitest';
import {describeAuditChanges} from '../../src/reports/rendering/auditChanges.js';
import {en} from '../../src/reports/text/en.js';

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
      'Expires: 2026-07-01 → —',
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
  ])('shows %s', (_, before, after, expected) => {
    expect(describeAuditChanges(before, after, en)).toBe(expected);
  });
});
