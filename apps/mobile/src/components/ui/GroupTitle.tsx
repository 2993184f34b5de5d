import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Text } from './Text';

export function GroupTitle({ children }: { children: string }) {
  return (
    <Text role="heading" variant="label" color="textSecondary" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
});
