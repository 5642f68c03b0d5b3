import {listKeys} from '../utils/records';

/** Each name is in its own language, so it is not translated. */
export const LANGUAGE_NAMES = {
  en: 'English',
  fr: 'Français',
  es: 'Español',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

function isLanguage(code: string): code is Language {
  return Object.hasOwn(LANGUAGE_NAMES, code);
}

export const LANGUAGES = listKeys(LANGUAGE_NAMES);

/** Returns the first supported language among the device's tags, or English. */
export function findDeviceLanguage(languageTags: string[]): Language {
  return (
    languageTags.map(tag => tag.split('-')[0] ?? tag).find(isLanguage) ?? 'en'
  );
}
