import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import type { SendErrorKind } from '../hooks/useLinkRequest';
import { AddressCard } from './AddressCard';
import { ResendButton } from './ResendButton';
import { SendErrorBanner } from './SendErrorBanner';

interface InboxPromptProps {
  email: string;
  sentAtMs: number;
  isSending: boolean;
  errorKind: SendErrorKind | null;
  onPressOpenMail: () => void;
  onPressResend: () => void;
  onPressChangeAddress: () => void;
}

export function InboxPrompt({
  email,
  sentAtMs,
  isSending,
  errorKind,
  onPressOpenMail,
  onPressResend,
  onPressChangeAddress,
}: InboxPromptProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={MailCheck}
      title={t('account.inbox.title')}
      message={t('account.inbox.message')}
    >
      <AddressCard label={t('account.inbox.sentTo')} email={email} />
      <Button label={t('account.inbox.open')} onPress={onPressOpenMail} />
      {errorKind && <SendErrorBanner errorKind={errorKind} onPressRetry={onPressResend} />}
      <ResendButton
        key={sentAtMs}
        sentAtMs={sentAtMs}
        isSending={isSending}
        onPress={onPressResend}
      />
      <Button label={t('account.inbox.change')} variant="text" onPress={onPressChangeAddress} />
      <Text variant="caption" color="textSecondary" align="center">
        {t('account.inbox.spamHint')}
      </Text>
    </EmptyState>
  );
}
