import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import * as rules from '@dewpost/rules';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';

// Each in its own tongue, so that it can be found from any other.
export const LANGUAGE_NAMES = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
};

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {
    en: {translation: en},
    de: {translation: de},
    fr: {translation: fr},
    es: {translation: es},
  },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: {
    escapeValue: false,
    defaultVariables: {
      expiryDays: rules.EXPIRY_DAYS,
      maxMessages: rules.MAX_MESSAGES,
      maxMegabytes: rules.MAX_MAIL_MEGABYTES,
      maxAddresses: rules.MAX_PREMIUM_ADDRESSES,
      maxDevices: rules.MAX_SUBSCRIPTION_DEVICES,
      maxDomains: rules.MAX_PRIVATE_DOMAINS,
      nameLength: rules.LOCAL_PART_LENGTH,
      feedbackLength: rules.FEEDBACK_LENGTH,
    },
  },
});

const languageOf = tag => tag.split('-')[0].toLowerCase();

/** Keeps the phone's region where it fits, since dates and numbers follow it. */
export const chooseLocale = (setting, preferredTags) => {
  const wanted = setting === 'system' ? Object.keys(LANGUAGE_NAMES) : [setting];
  return (
    preferredTags.find(tag => wanted.includes(languageOf(tag))) ?? wanted[0]
  );
};

export default i18n;
