import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Attribution } from '../../domain/forecast/types';
import { spacing } from '../../theme/tokens';
import { AttributionLinks } from '../AttributionLinks';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';

interface DataFooterProps {
  attributions: readonly Attribution[];
  isSimulated: boolean;
}

/** The disclaimer, and the credits that the data's licences require beside it. */
export function DataFooter({ attributions, isSimulated }: DataFooterProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      {isSimulated && (
        <Chip icon={FlaskConical} tone="neutral" label={t('weather.data.simulated')} />
      )}
      <Text variant="caption" color="textSecondary" align="center">
        {t('weather.disclaimer')}
      </Text>
      <AttributionLinks attributions={attributions} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
});
