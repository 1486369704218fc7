// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type i18n, type TFunction } from 'i18next';

import { en } from './en';
import { ja } from './ja';

export const LANGUAGES = ['en', 'ja'] as const;

export type Language = (typeof LANGUAGES)[number];

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: { en: { translation: en }, ja: { translation: ja } },
    // Strings are rendered as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}

const fixedInstance = createI18n('en');

/** Returns a `t` function for `language`, whatever the app's language is. */
export function getTranslator(language: Language): TFunction {
  return fixedInstance.getFixedT(language);
}

export function parseLanguage(languageCode: string | null | undefined): Language {
  return languageCode === 'ja' ? 'ja' : 'en';
}
