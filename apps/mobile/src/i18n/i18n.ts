import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { useDeviceStore } from '../services/device/deviceStore';
import { useSettingsStore } from '../services/storage/settingsStore';
import { resolveLanguage, type Language } from './languages';
import { translations } from './translations';

export function getLanguage(): Language {
  const { language } = useSettingsStore.getState();
  return resolveLanguage(language, useDeviceStore.getState().languageTags);
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: getLanguage(),
  fallbackLng: 'en',
  resources: Object.fromEntries(
    Object.entries(translations).map(([language, translation]) => [language, { translation }]),
  ),
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
  initAsync: false,
});

function applyLanguage() {
  if (i18n.language !== getLanguage()) void i18n.changeLanguage(getLanguage());
}

useSettingsStore.subscribe(applyLanguage);
useDeviceStore.subscribe(applyLanguage);
