import {
  applyRecipientText,
  isValidAddress,
  listRecipients,
} from '../../src/domain/recipients';

describe('recipients', () => {
  it('splits at commas, semicolons, spaces and line ends', () => {
    const text = 'a@x.com, b@x.com;c@x.com d@x.com\r\ne@x.com';

    expect(applyRecipientText([], text)).toEqual({
      addresses: ['a@x.com', 'b@x.com', 'c@x.com', 'd@x.com'],
      text: 'e@x.com',
    });
  });

  it('drops a duplicate regardless of case', () => {
    expect(
      listRecipients({addresses: ['Ops@x.com'], text: 'ops@X.com'}),
    ).toEqual(['Ops@x.com']);
  });

  it.each([
    ["o'brien+reports@mail.example.co.uk", true],
    ['ops@example', false],
    ['ops..night@example.com', false],
    ['@example.com', false],
  ])('judges %s as valid: %s', (address, expected) => {
    expect(isValidAddress(address)).toBe(expected);
  });
});
