import {fromByteArray} from 'base64-js';
import {
  clampFraming,
  createInitialFraming,
  encodeBadgePhoto,
  getCropRegion,
} from '../../src/domain/badgePhoto';
import {getDisplayState, matchesCardFilter} from '../../src/domain/card';
import {
  cardFormSchema,
  createFormBase,
  getNextCardNumber,
  listChangedFields,
  mergeFormValues,
} from '../../src/domain/cardForm';
import {buildCard} from '../support/cardBuilders';
import {createFakePhotos} from '../support/fakePhotos';

const TODAY = '2027-01-11';
const {values: validValues} = createFormBase(buildCard());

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
  });

  it.each([
    [{search: "o'brien lukasz"}, true],
    [{search: '100'}, true],
    [{search: 'mei'}, false],
    [{state: 'active'}, true],
    [{state: 'lost'}, false],
    [{accessLevelId: 'level-1'}, true],
    [{accessLevelId: 'level-2'}, false],
  ] as const)('returns for %j %s', (filter, isMatch) => {
    expect(matchesCardFilter(card, filter, TODAY)).toBe(isMatch);
  });
});

describe('cardFormSchema', () => {
  it.each([
    [{firstName: '  '}, 'firstNameRequired'],
    [{lastName: 'a'.repeat(51)}, 'nameTooLong'],
    [{number: ''}, 'numberInvalid'],
    [{number: '10a1'}, 'numberInvalid'],
    [{number: '1'.repeat(21)}, 'numberInvalid'],
    [{pin: '123'}, 'pinInvalid'],
    [{pin: '1234567'}, 'pinInvalid'],
    [{validFrom: TODAY, expiresOn: '2027-01-10'}, 'expiryBeforeStart'],
  ])('rejects %j with %s', (overrides, errorName) => {
    expect(() =>
      cardFormSchema.validateSync({...validValues, ...overrides}),
    ).toThrow(`cards.errors.${errorName}`);
  });

  it('accepts values at the limits unchanged', () => {
    const values = {
      ...validValues,
      lastName: 'a'.repeat(50),
      number: '09'.repeat(10),
      pin: '0123',
    };

    expect(cardFormSchema.validateSync(values)).toEqual(values);
  });
});

describe('getNextCardNumber', () => {
  it.each([
    ['0099', '0100'],
    ['12345678901234567890', '12345678901234567891'],
    ['9'.repeat(20), undefined],
  ])('follows %s with %s', (number, expectedNumber) => {
    expect(getNextCardNumber(number)).toBe(expectedNumber);
  });
});

describe('access levels in a form', () => {
  function buildValues(...accessLevelIds: string[]) {
    return {...validValues, accessLevelIds};
  }

  it('are unchanged in another order', () => {
    expect(
      listChangedFields(buildValues('a', 'b'), buildValues('b', 'a')),
    ).toEqual([]);
  });

  it("merge with both sides' additions and removals", () => {
    const base = buildValues('kept', 'removedHere', 'removedThere');
    const edited = buildValues('kept', 'removedThere', 'addedHere');
    const latest = buildValues('kept', 'removedHere', 'addedThere');

    expect(mergeFormValues(base, edited, latest)).toEqual(
      buildValues('kept', 'addedThere', 'addedHere'),
    );
  });
});

describe('the badge photo', () => {
  const photo = {uri: 'file:///photo.jpg', width: 1600, height: 1200};

  function createCropperWithSizes(...byteCounts: number[]) {
    const cropPhoto = jest.fn(async () =>
      fromByteArray(new Uint8Array(byteCounts.shift() ?? 200_000)),
    );
    return {...createFakePhotos(), cropPhoto};
  }

  it.each([
    [
      {centerX: -50, centerY: -50, zoom: 0.5},
      {x: 0, y: 0, side: 1200},
    ],
    [
      {centerX: 9000, centerY: 9000, zoom: 9},
      {x: 1300, y: 900, side: 300},
    ],
  ])('stays inside the picture for the framing %j', (framing, region) => {
    expect(getCropRegion(photo, clampFraming(photo, framing))).toEqual(region);
  });

  it('is encoded at 600 px with lower quality until it is under 200 KB', async () => {
    const photos = createCropperWithSizes(200_000, 199_999);

    await encodeBadgePhoto(photos, photo, createInitialFraming(photo));

    expect(photos.cropPhoto).toHaveBeenLastCalledWith(
      photo,
      {x: 200, y: 0, side: 1200},
      {sidePx: 600, quality: 0.7},
    );
  });

  it('is rejected when no quality fits', async () => {
    const photos = createCropperWithSizes();

    await expect(
      encodeBadgePhoto(photos, photo, createInitialFraming(photo)),
    ).rejects.toThrow('exceeds 200000 bytes');
  });
});
