import {
  cardFormSchema,
  getCardFormValues,
  getNextCardFormValues,
  getNextCardNumber,
  hasCardFieldChanges,
  mergeCardValues,
} from '../../src/domain/cardForm';
import {buildCard} from '../support/cardBuilders';

const TODAY = '2027-01-11';
const validValues = getCardFormValues(buildCard());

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
      hasCardFieldChanges(buildValues('a', 'b'), buildValues('b', 'a')),
    ).toBe(false);
  });

  it("merge with both sides' additions and removals", () => {
    const base = buildValues('kept', 'removedHere', 'removedThere');
    const edited = buildValues('kept', 'removedThere', 'addedHere');
    const latest = buildValues('kept', 'removedHere', 'addedThere');

    expect(mergeCardValues(base, edited, latest)).toEqual(
      buildValues('kept', 'addedThere', 'addedHere'),
    );
  });
});

describe('getNextCardFormValues', () => {
  it('starts active after a suspended card', () => {
    const values = getNextCardFormValues(buildCard({state: 'suspended'}));

    expect(values.state).toBe('active');
  });
});

describe('an edited state in a merge', () => {
  it.each([
    ['lost', {number: '2002'}, 'active'],
    ['lost', {lastName: 'Chen'}, 'lost'],
    ['suspended', {state: 'lost'}, 'lost'],
    ['suspended', {number: '2002'}, 'suspended'],
  ] as const)(
    'of %s with %j gives %s',
    (state, theirChanges, expectedState) => {
      const merged = mergeCardValues(
        validValues,
        {...validValues, state},
        {...validValues, ...theirChanges},
      );

      expect(merged.state).toBe(expectedState);
    },
  );
});
