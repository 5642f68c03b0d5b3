import {createInstance, type i18n} from 'i18next';
import type {Language} from '../domain/languages';
import * as en from './locales/en';
import * as es from './locales/es';
import * as fr from './locales/fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

/** The annotation makes a key that is missing from a language a type error. */
export const messagesByLanguage: Record<Language, typeof en> = {en, fr, es};

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: {
      en: {translation: {...en}},
      fr: {translation: {...fr}},
      es: {translation: {...es}},
    },
    initAsync: false,
    // React Native renders text as text; HTML escaping would show "&amp;" in names.
    interpolation: {escapeValue: false},
  });
  return instance;
}
