import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from './en.json';
import fr from './fr.json';
import pt from './pt.json';

const i18n = createInstance();

// The app is in English. The pt and fr resources hold only what an official reads on Permit display.
i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en }, pt: { translation: pt }, fr: { translation: fr } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

export default i18n;
