import { createInstance } from 'i18next';

import { strings } from './strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof strings;
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: strings },
  defaultNS: 'common',
  initAsync: false,
  // React escapes on its own, and people's text must never be read as a nested key.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
