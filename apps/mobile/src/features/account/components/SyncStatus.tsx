import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/tokens';
import { useSyncSummary } from '../hooks/useSyncSummary';

/** A quiet line, for the end of a list, that says where its records are saved. */
export function SyncStatus() {
  const { icon, title, waitingText, status } = useSyncSummary();
  return (
    <View style={styles.line}>
      <Icon icon={icon} color="textSecondary" size={16} />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {waitingText && status !== 'syncing' ? `${title} · ${waitingText}` : title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  text: { flexShrink: 1 },
});
