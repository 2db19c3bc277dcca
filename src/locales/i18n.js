// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { en } from './en';
import { zh } from './zh';

// Each language is named in itself, so that its speakers recognise it in any interface language.
export const LANGUAGES = [
  { code: 'en', name: 'English', shortName: 'EN' },
  { code: 'zh', name: '简体中文', shortName: '中文' },
];

export function resolveLanguage(languageCode) {
  return languageCode === 'zh' ? 'zh' : 'en';
}

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { en: { translation: en }, zh: { translation: zh } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show entities.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
