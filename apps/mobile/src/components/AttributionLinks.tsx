import { Linking, StyleSheet, View } from 'react-native';

import type { Attribution } from '../domain/forecast/types';
import { size, spacing } from '../theme/tokens';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

export function AttributionLinks({ attributions }: { attributions: readonly Attribution[] }) {
  return (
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
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
  link: { minHeight: size.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' },
});
