import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './src/local/en';

i18n.use(initReactI18next).init({
  resources: { en },
  lng: 'en',
  defaultNS: 'common',
  fallbackNS: 'common',
  // React escapes what it shows.
  interpolation: { escapeValue: false },
});

export default i18n;
