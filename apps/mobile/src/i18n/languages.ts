export const LANGUAGES = ['en', 'pt', 'es', 'fr', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language's own name, which is never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  pt: 'Português',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
};

const DEFAULT_LOCALES: Record<Language, string> = {
  en: 'en-GB',
  pt: 'pt-PT',
  es: 'es-ES',
  fr: 'fr-FR',
  de: 'de-DE',
};

function findLanguage(languageTag: string): Language | undefined {
  return LANGUAGES.find((language) => language === languageTag.split('-')[0]);
}

/** The chosen language, else the device's first supported one, else English. */
export function resolveLanguage(setting: Language | null, deviceTags: readonly string[]): Language {
  return setting ?? deviceTags.map(findLanguage).find(Boolean) ?? 'en';
}

/** The locale for dates and numbers: the device's regional variant of `language`, if it has one. */
export function resolveLocale(language: Language, deviceTags: readonly string[]): string {
  return deviceTags.find((tag) => findLanguage(tag) === language) ?? DEFAULT_LOCALES[language];
}
