import type { Language } from './languages';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { pt } from './locales/pt';

/** English defines the keys; the compiler rejects a language that lacks one. */
export const translations: Record<Language, typeof en> = { en, pt, es, fr, de };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
