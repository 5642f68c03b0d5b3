import {messagesByLanguage} from '../../src/i18n/createI18n';
import {findDeviceLanguage} from '../../src/domain/languages';

function listMessages(
  messages: object,
  keyPrefix = '',
): [key: string, text: string][] {
  return Object.entries(messages).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : listMessages(value, `${keyPrefix}${key}.`),
  );
}

function listKeys(messages: object): string[] {
  return listMessages(messages)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(messages: object) {
  return Object.fromEntries(
    listMessages(messages).map(([key, text]) => [
      key,
      new Set(text.match(/{{\w+/g)),
    ]),
  );
}

describe.each(['fr', 'es'] as const)('language %s', language => {
  it('has exactly the English keys', () => {
    expect(listKeys(messagesByLanguage[language])).toEqual(
      listKeys(messagesByLanguage.en),
    );
  });

  it('uses the placeholders of the English text', () => {
    expect(getPlaceholdersByKey(messagesByLanguage[language])).toEqual(
      getPlaceholdersByKey(messagesByLanguage.en),
    );
  });
});

it('keeps French punctuation on the line of its word', () => {
  expect(
    listMessages(messagesByLanguage.fr).filter(([, text]) =>
      / [:;?!»]|« /.test(text),
    ),
  ).toEqual([]);
});

describe('findDeviceLanguage', () => {
  it("picks the device's first supported language", () => {
    expect(findDeviceLanguage(['de-DE', 'es-MX', 'fr-FR'])).toBe('es');
  });

  it('falls back to English', () => {
    expect(findDeviceLanguage(['ja-JP'])).toBe('en');
  });
});
