import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import type { Attribution } from '../../domain/forecast/types';
import { size, spacing } from '../../theme/tokens';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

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
      <View style={styles.links}>
        {attributions.map(({ text, url }) => (
          <Touchable
            key={text}
            role="link"
            style={styles.link}
            onPress={() => void Linking.openURL(url)}
          >
            <Text variant="caption" color="primary" align="center" style={styles.linkText}>
              {text}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
  link: { minHeight: size.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' },
});
