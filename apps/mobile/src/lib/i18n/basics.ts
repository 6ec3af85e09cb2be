import { createInstance } from 'i18next';

import type { strings } from './strings';
import { common } from './strings/common';
import { signIn } from './strings/signIn';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof strings;
  }
}

/** It has only the words of signing in, until the index adds the rest. */
export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { common, signIn } },
  defaultNS: 'common',
  initAsync: false,
  // React escapes on its own, and people's text must never be read as a nested key.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
