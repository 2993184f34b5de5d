import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { Text } from '../../../components/ui/Text';
import { useScreenLayout } from '../../../components/ui/useScreenLayout';

const MIN_ILLUSTRATED_HEIGHT = 760;

/** Says why to sign in. On a short screen it omits the illustration, to keep `children` in view. */
export function SignInIntroduction({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { height, hasLargeText } = useScreenLayout();
  if (height < MIN_ILLUSTRATED_HEIGHT || hasLargeText) {
    return (
      <>
        <Text color="textSecondary">{t('account.form.message')}</Text>
        {children}
      </>
    );
  }
  return (
    <EmptyState icon={Mail} title={t('account.form.title')} message={t('account.form.message')}>
      {children}
    </EmptyState>
  );
}
