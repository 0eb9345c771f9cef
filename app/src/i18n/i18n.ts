import './plural-rules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { english } from './english';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof english;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: english },
  initAsync: false,
  // React shows every string as text already.
  interpolation: { escapeValue: false },
});
