import { getCalendars, getLocales } from 'expo-localization';
import { create } from 'zustand';

function readDevicePreferences() {
  const [calendar] = getCalendars();
  const locales = getLocales();
  return {
    /** BCP 47 tags, the preferred one first. */
    languageTags: locales.map((locale) => locale.languageTag),
    usesImperialUnits: locales[0].measurementSystem === 'us',
    uses24HourClock: calendar.uses24hourClock ?? true,
  };
}

export const useDeviceStore = create(() => ({ ...readDevicePreferences(), isOnline: true }));

/** The person can change these in system settings while the app is in the background. */
export function refreshDevicePreferences() {
  useDeviceStore.setState(readDevicePreferences());
}

export function useIsOnline(): boolean {
  return useDeviceStore((state) => state.isOnline);
}
