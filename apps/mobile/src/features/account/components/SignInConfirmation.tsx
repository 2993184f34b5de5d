import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { AddressCard } from './AddressCard';

interface SignInConfirmationProps {
  email: string;
  /** The account whose records the sign-in would remove from the phone. */
  currentEmail?: string;
  unsentCount: number;
  onPressAccept: () => void;
  onPressCancel: () => void;
}

export function SignInConfirmation({
  email,
  currentEmail,
  unsentCount,
  onPressAccept,
  onPressCancel,
}: SignInConfirmationProps) {
  const { t } = useTranslation();
  const content = currentEmail
    ? {
        icon: ArrowLeftRight,
        title: t('account.confirm.switchTitle'),
        message: t('account.confirm.switchMessage', { email: currentEmail }),
      }
    : {
        icon: ShieldQuestionMark,
        title: t('account.confirm.title'),
        message: t('account.confirm.message'),
      };
  return (
    <EmptyState {...content}>
      <AddressCard label={t('account.confirm.signInAs')} email={email} />
      {unsentCount > 0 && (
        <Banner icon={CircleAlert} message={t('account.unsent', { count: unsentCount })} />
      )}
      <Button label={t('account.confirm.accept')} onPress={onPressAccept} />
      <Button label={t('common.cancel')} variant="text" onPress={onPressCancel} />
    </EmptyState>
  );
}
