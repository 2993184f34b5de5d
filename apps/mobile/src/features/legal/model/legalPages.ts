import type { LucideIcon } from 'lucide-react-native';
import Database from 'lucide-react-native/icons/database';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { legal } from '../../../i18n/locales/en/legal';

export const LEGAL_PAGE_IDS = ['safety', 'privacy', 'terms', 'credits'] as const;
type LegalPageId = (typeof LEGAL_PAGE_IDS)[number];
export type LegalSectionId = keyof typeof legal.sections;

interface LegalPage {
  icon: LucideIcon;
  sectionIds: readonly LegalSectionId[];
  hasContact?: boolean;
}

/**
 * The privacy text states what the server stores and for how long, and what Sentry receives.
 * Update it in every language when a table, a purge job or the crash reporting changes.
 */
export const LEGAL_PAGES: Record<LegalPageId, LegalPage> = {
  safety: { icon: TriangleAlert, sectionIds: ['localAdvice', 'water', 'weather', 'emergency'] },
  privacy: {
    icon: ShieldCheck,
    sectionIds: ['device', 'location', 'account', 'sharing', 'logs', 'thirdParties', 'rights'],
    hasContact: true,
  },
  terms: {
    icon: FileText,
    sectionIds: ['estimates', 'fairUse', 'content', 'liability'],
    hasContact: true,
  },
  credits: { icon: Database, sectionIds: [] },
};
