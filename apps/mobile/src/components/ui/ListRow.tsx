import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Replaces the chevron of a pressable row; `null` hides it. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  trailing,
  style,
  ...props
}: ListRowProps) {
  const chevron = props.onPress && <Icon icon={ChevronRight} color="textSecondary" size={18} />;
  const content = (
    <>
      {icon && <IconCircle icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <Text variant="bodyStrong" color={tone === 'error' ? 'error' : 'text'}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </View>
        {!!value && (
          <Text color="textSecondary" style={styles.value}>
            {value}
          </Text>
        )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  if (!props.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable style={[styles.row, style]} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  // The value wraps below the title when both do not fit on one line.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  titles: { flexShrink: 1 },
  value: { flexShrink: 1 },
});
