import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { size, spacing } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TitleBarProps {
  title: string;
  subtitle?: string;
  /** Shows the back button, and the smaller title of a pushed screen. */
  onPressBack?: () => void;
  action?: ReactNode;
}

export function TitleBar({ title, subtitle, onPressBack, action }: TitleBarProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      {onPressBack && (
        <IconButton
          icon={Platform.OS === 'android' ? ArrowLeft : ChevronLeft}
          label={t('common.back')}
          onPress={onPressBack}
        />
      )}
      <View style={styles.titles}>
        <Text role="heading" variant={onPressBack ? 'heading' : 'title'}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: size.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
