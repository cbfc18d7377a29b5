import { initReactI18next } from 'react-i18next';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { LANGUAGES, type Language } from '@/contract/vocabulary';
import en from './en';
import it from './it';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const TEXTS: Record<Language, { translation: typeof en }> = {
  en: { translation: en },
  it: { translation: it },
};

/** The first of the device's languages that the app speaks. */
export function deviceLanguage(): Language {
  const spoken = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter(language => language === languageCode)
  );
  return spoken[0] ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: TEXTS,
  lng: deviceLanguage(),
  fallbackLng: 'en',
  // React already keeps text as text.
  interpolation: { escapeValue: false },
});
