import { useRouter } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/tokens';

/** Invites a guest to sign in. Sign-in returns to the screen that shows the card. */
export function SignInCard({ title, message }: { title?: string; message?: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Card variant="gradient" style={styles.card}>
      <Text role="heading" variant="cardTitle">
        {title ?? t('account.card.title')}
      </Text>
      <Text color="textSecondary">{message ?? t('account.card.message')}</Text>
      <Button
        label={t('account.card.action')}
        icon={Mail}
        style={styles.button}
        onPress={() => router.navigate('/sign-in')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  button: { marginTop: spacing.sm },
});
