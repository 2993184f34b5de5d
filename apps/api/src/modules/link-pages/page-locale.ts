import type { Request } from 'express';
import { LANGUAGES, type Language } from '../../common/language.js';
import { de } from './texts/de.js';
import { en, type LinkPageTexts } from './texts/en.js';
import { es } from './texts/es.js';
import { fr } from './texts/fr.js';
import { pt } from './texts/pt.js';

export interface PageLocale {
  /** The BCP 47 tag for numbers, dates and the `lang` attribute. */
  locale: string;
  texts: LinkPageTexts;
}

const PAGE_LOCALES: Record<Language, PageLocale> = {
  en: { locale: 'en-GB', texts: en },
  pt: { locale: 'pt-PT', texts: pt },
  es: { locale: 'es', texts: es },
  fr: { locale: 'fr', texts: fr },
  de: { locale: 'de', texts: de },
};

/** Chooses by the Accept-Language header, and English when it names none of our languages. */
export function selectPageLocale(request: Request): PageLocale {
  const accepted = request.acceptsLanguages(...LANGUAGES);
  return PAGE_LOCALES[LANGUAGES.find((language) => language === accepted) ?? 'en'];
}
