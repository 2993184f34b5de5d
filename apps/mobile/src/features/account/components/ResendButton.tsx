import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { useCountdown } from '../hooks/useCountdown';

export const RESEND_DELAY_MS = 30_000;

interface ResendButtonProps {
  sentAtMs: number;
  isSending: boolean;
  onPress: () => void;
}

export function ResendButton({ sentAtMs, isSending, onPress }: ResendButtonProps) {
  const { t } = useTranslation();
  const seconds = useCountdown(sentAtMs + RESEND_DELAY_MS);
  return (
    <Button
      label={seconds > 0 ? t('account.inbox.resendIn', { seconds }) : t('account.inbox.resend')}
      variant="tonal"
      disabled={seconds > 0}
      isLoading={isSending}
      onPress={onPress}
    />
  );
}
