import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';
import type { staff } from './en/staff';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en & { staff: typeof staff } };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // React draws text as text. Members' words are never read as keys or placeholders.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

/** For code outside components, which use `useTranslation`. */
export const t = i18n.t;
