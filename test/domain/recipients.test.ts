import {applyRecipientText, listRecipients} from '../../src/domain/recipients';
import {isValidAddress} from '../../src/generated/emailAddress';

describe('recipients', () => {
  it('splits at commas, semicolons, spaces and line ends', () => {
    const text = 'a@x.com, b@x.com;c@x.com d@x.com\r\ne@x.com';

    expect(applyRecipientText([], text)).toEqual({
      addresses: ['a@x.com', 'b@x.com', 'c@x.com', 'd@x.com'],
      text: 'e@x.com',
    });
  });

  it.each([
    ['Jane Doe <a@x.com>', ['a@x.com']],
    ['"Doe, J. (HR)" <a@x.com>, José Ruiz <b@x.com>', ['a@x.com', 'b@x.com']],
    ['Doe, Jane <a@x.com>; Ruiz, José <b@x.com>', ['a@x.com', 'b@x.com']],
    ['a@x.com, J. Ruiz <b@x.com>\nc@x.com', ['a@x.com', 'b@x.com', 'c@x.com']],
  ])('takes the addresses from the pasted text %s', (text, expected) => {
    expect(listRecipients({addresses: [], text})).toEqual(expected);
  });

  it('keeps a mistyped address that precedes a display name', () => {
    expect(
      listRecipients({addresses: [], text: 'ops.x.com, Jane <a@x.com>'}),
    ).toEqual(['ops.x.com', 'a@x.com']);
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
    ['a@-x.com', false],
    ['a@x-.com', false],
    ['a@x.-com', false],
    ['a@192.168.0.10', false],
    ['a@my-site.xn--p1ai', true],
  ])('judges %s as valid: %s', (address, expected) => {
    expect(isValidAddress(address)).toBe(expected);
  });
});
