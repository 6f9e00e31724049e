import { createInstance } from 'i18next';
import { english } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

const i18next = createInstance();
i18next.init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false },
});

export const t = i18next.t;
