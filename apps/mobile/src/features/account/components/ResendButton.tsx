import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { size } from '../../../theme/tokens';
import { useCountdown } from '../hooks/useCountdown';

export const RESEND_DELAY_MS = 30_000;

interface ResendButtonProps {
  sentAtMs: number;
  isSending: boolean;
  onPress: () => void;
}

/** A countdown that turns into the button. */
export function ResendButton({ sentAtMs, isSending, onPress }: ResendButtonProps) {
  const { t } = useTranslation();
  const seconds = useCountdown(sentAtMs + RESEND_DELAY_MS);
  if (seconds === 0) {
    return (
      <Button
        label={t('account.inbox.resend')}
        variant="text"
        isLoading={isSending}
        onPress={onPress}
      />
    );
  }
  return (
    <View style={styles.countdown}>
      <Text color="textSecondary" align="center">
        {t('account.inbox.resendIn', { seconds })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: size.touchTarget, justifyContent: 'center' },
});
