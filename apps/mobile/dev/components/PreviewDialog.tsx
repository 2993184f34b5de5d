import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { Card } from '../../src/components/ui/Card';
import { Text } from '../../src/components/ui/Text';
import { applyOpacity } from '../../src/theme/colors';
import { useTheme } from '../../src/theme/ThemeProvider';
import { spacing } from '../../src/theme/tokens';

interface PreviewDialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** The frame of a stand-in for one of the phone's dialogs. */
export function PreviewDialog({ title, onClose, children }: PreviewDialogProps) {
  const { colors } = useTheme();
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <View style={[styles.backdrop, { backgroundColor: applyOpacity(colors.scrim, 0.5) }]}>
        <Card variant="hero" style={styles.dialog}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {children}
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: { width: '100%', maxWidth: 380, gap: spacing.md },
});
