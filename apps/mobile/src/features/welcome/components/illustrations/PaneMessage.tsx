import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../../components/ui/Text';
import { spacing, type TextVariant } from '../../../../theme/tokens';

interface PaneMessageProps {
  leading: ReactNode;
  title: string;
  titleVariant?: TextVariant;
  message?: string;
}

/** Its text is part of a picture, so it ignores the system's text size. */
export function PaneMessage({
  leading,
  title,
  titleVariant = 'cardTitle',
  message,
}: PaneMessageProps) {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <Text allowFontScaling={false} variant={titleVariant}>
          {title}
        </Text>
        {!!message && (
          <Text allowFontScaling={false} variant="caption" color="textSecondary">
            {message}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingRight: spacing.sm },
  texts: { flexShrink: 1 },
});
