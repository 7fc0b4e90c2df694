import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

// Hermes has no Intl.PluralRules; i18next then uses its built-in one/other rule, which is English's.
void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React and the report's `html` template do the escaping.
  interpolation: { escapeValue: false },
});

/** For code outside components, which cannot call `useTranslation`. */
export const t = i18n.t;
