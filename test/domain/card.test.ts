import {matchesCardFilter, moveExactNumberFirst} from '../../src/domain/card';
import {getDisplayState} from '../../src/generated/validityPeriod';
import {buildCard} from '../support/cardBuilders';

const TODAY = '2027-01-11';
const NOW = {
  epochMs: Date.parse('2027-01-11T15:00Z'),
  date: TODAY,
  timeOfDay: '15:00',
};

describe('getDisplayState', () => {
  it.each([
    [{expiresOn: TODAY}, 'active'],
    [{expiresOn: '2027-01-10'}, 'expired'],
    [{expiresOn: '2027-01-10', state: 'lost'}, 'expired'],
    [{validFrom: TODAY}, 'active'],
    [{expiresOn: TODAY, expiryTime: '15:00'}, 'expired'],
    [{validFrom: TODAY, validFromTime: '15:01'}, 'notYetValid'],
    [{validFrom: '2027-01-12'}, 'notYetValid'],
    [{validFrom: '2027-01-12', state: 'suspended'}, 'suspended'],
  ] as const)('shows %j as %s', (overrides, expectedState) => {
    expect(getDisplayState(buildCard(overrides), NOW)).toBe(expectedState);
  });
});

describe('matchesCardFilter', () => {
  const card = buildCard({
    firstName: 'Łukasz',
    lastName: 'O’Brien',
    validFrom: '2027-02-01',
    accessLevelIds: ['level-1'],
    photoId: 'photo-1',
  });

  it.each([
    [{search: "o'brien lukasz"}, true],
    [{search: '100'}, true],
    [{search: 'mei'}, false],
    [{state: 'active'}, true],
    [{state: 'lost'}, false],
    [{accessLevelId: 'level-1'}, true],
    [{accessLevelId: 'level-2'}, false],
    [{isWithoutPhoto: true}, false],
  ] as const)('returns for %j %s', (filter, isMatch) => {
    expect(matchesCardFilter(card, filter, NOW)).toBe(isMatch);
  });
});

describe('card search', () => {
  const card = buildCard({
    firstName: 'Zoë Jean Pierre',
    lastName: 'Okafor',
    number: '004217',
  });

  it.each(['Okafor, Zoe', 'jean-pierre', '0042', '421', '04217'])(
    'finds the card by "%s", as the server does',
    search => {
      expect(matchesCardFilter(card, {search}, NOW)).toBe(true);
    },
  );

  it.each([
    ['张伟', '伟', '张', true],
    ['김민수', '민수', '김', true],
    ['عبدالله', 'عبد الله', 'حسن', true],
    ['عبدالله', 'عبد', 'الله', true],
    ['عبد الله', 'عبدالله', 'حسن', true],
    ['احمد', 'أَحْمَد', 'حسن', true],
    ['राम', 'राम', 'सिंह', true],
    ['राम', 'अनिल', 'शर्मा', false],
    ['vanderberg', 'Ann', 'van der Berg', true],
    ['da', 'Ann', 'Reed', false],
    ['%', 'Ann', 'Reed', false],
    ['❤️', 'Ann', 'Reed', false],
  ])('for "%s" matches %s / %s: %s', (search, firstName, lastName, isMatch) => {
    expect(
      matchesCardFilter(buildCard({firstName, lastName}), {search}, NOW),
    ).toBe(isMatch);
  });

  it('puts the exact number first', () => {
    const cards = [buildCard({number: '42170'}), card];

    expect(moveExactNumberFirst(cards, '4217')[0]).toBe(card);
  });

  it('does not match the middle of a number, as the server does not', () => {
    expect(matchesCardFilter(card, {search: '217'}, NOW)).toBe(false);
  });
});

describe('a lost card in the offline list', () => {
  it('matches the Lost filter past its expiry', () => {
    const card = buildCard({state: 'lost', expiresOn: '2020-01-01'});

    expect(matchesCardFilter(card, {state: 'lost'}, NOW)).toBe(true);
  });

  it('leads from its number to the replacement', () => {
    const card = buildCard({lostNumbers: ['2002']});

    expect(matchesCardFilter(card, {search: '02002'}, NOW)).toBe(true);
  });
});

it.each([
  [{department: 'Sales'}, {department: 'IT'}, false],
  [{expiresWithinDays: 30}, {expiresOn: '2027-02-10'}, true],
  [{expiresWithinDays: 30}, {expiresOn: '2027-02-11'}, false],
  [{unusedForDays: 30}, {createdAt: '2026-01-01T00:00Z'}, true],
  [{unusedForDays: 30}, {createdAt: '2027-01-01T00:00Z'}, false],
  [
    {unusedForDays: 30},
    {createdAt: '2026-01-01T00:00Z', lastUsedAt: '2027-01-01T00:00Z'},
    false,
  ],
])('the filter %j on a card with %j gives %s', (filter, overrides, isMatch) => {
  expect(matchesCardFilter(buildCard(overrides), filter, NOW)).toBe(isMatch);
});
