import {expect, it} from 'vitest';
import {hasSiteAccess} from '../../src/authorization/siteAccess.js';

it.each([
  [null, null, 'every', true],
  [null, 'a', 'every', true],
  [['a'], 'a', 'every', true],
  [['a'], 'b', 'every', false],
  [['a'], null, 'every', false],
  [['a'], null, 'some', false],
  [['a'], [], 'every', true],
  [['a'], [], 'some', true],
  [['a'], ['a', 'b'], 'every', false],
  [['a'], ['a', 'b'], 'some', true],
  [['a'], ['b', 'c'], 'some', false],
] as const)(
  'decides for siteIds %j and a resource of %j (%s): %j',
  (siteIds, resourceSites, quantifier, expected) => {
    expect(hasSiteAccess({siteIds}, resourceSites, quantifier)).toBe(expected);
  },
);
