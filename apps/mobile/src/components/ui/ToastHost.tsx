import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, size, typography } from '../../theme/tokens';
import { Text } from './Text';
import { hideToast, useToastStore } from './toastStore';
import { useScreenLayout } from './useScreenLayout';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

export function ToastHost() {
  const { toast, sequence } = useToastStore();
  const { tabBarClearance, getSidePadding } = useScreenLayout();
  useAnnouncement(toast?.message);
  if (!toast) return null;
  return (
    <Snackbar
      key={sequence}
      visible
      accessibilityLiveRegion="none"
      duration={toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
      action={toast.action && { ...toast.action, labelStyle: typography.bodyStrong }}
      onDismiss={hideToast}
      style={styles.snackbar}
      wrapperStyle={{
        paddingBottom: tabBarClearance,
        paddingHorizontal: getSidePadding(size.singleColumnMax),
      }}
    >
      <Text color="inverseText">{toast.message}</Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: { margin: 0, borderRadius: radius.banner },
});
