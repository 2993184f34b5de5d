import de from 'cldr-localenames-full/main/de/territories.json';
import en from 'cldr-localenames-full/main/en/territories.json';
import es from 'cldr-localenames-full/main/es/territories.json';
import fr from 'cldr-localenames-full/main/fr/territories.json';
import pt from 'cldr-localenames-full/main/pt-PT/territories.json';

import { getLanguage } from './i18n';
import type { Language } from './languages';

// Hermes lacks Intl.DisplayNames, so the names come from the CLDR data that it would use.
const COUNTRY_NAMES: Record<Language, Record<string, string>> = {
  en: en.main.en.localeDisplayNames.territories,
  pt: pt.main['pt-PT'].localeDisplayNames.territories,
  es: es.main.es.localeDisplayNames.territories,
  fr: fr.main.fr.localeDisplayNames.territories,
  de: de.main.de.localeDisplayNames.territories,
};

/** The name, in the app's language, for an ISO 3166 alpha-2 code. Undefined for an unknown code. */
export function getCountryName(countryCode: string | null | undefined): string | undefined {
  return countryCode ? COUNTRY_NAMES[getLanguage()][countryCode] : undefined;
}
