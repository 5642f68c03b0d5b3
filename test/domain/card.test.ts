import {getDisplayState, matchesCardFilter} from '../../src/domain/card';
import {buildCard} from '../support/cardBuilders';

const TODAY = '2027-01-11';

describe('getDisplayState', () => {
  it.each([
    [{expiresOn: TODAY}, 'active'],
    [{expiresOn: '2027-01-10'}, 'expired'],
    [{expiresOn: '2027-01-10', state: 'lost'}, 'expired'],
    [{validFrom: TODAY}, 'active'],
    [{validFrom: '2027-01-12'}, 'notYetValid'],
    [{validFrom: '2027-01-12', state: 'suspended'}, 'suspended'],
  ] as const)('shows %j as %s', (overrides, expectedState) => {
    expect(getDisplayState(buildCard(overrides), TODAY)).toBe(expectedState);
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
    expect(matchesCardFilter(card, filter, TODAY)).toBe(isMatch);
  });
});
