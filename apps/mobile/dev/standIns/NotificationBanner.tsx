import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../src/components/ui/Card';
import { ListRow } from '../../src/components/ui/ListRow';
import { useScreenLayout } from '../../src/components/ui/useScreenLayout';
import { useTheme } from '../../src/theme/ThemeProvider';
import { size, spacing } from '../../src/theme/tokens';
import type { FakeNotification } from '../FakeScheduler';
import { previewScheduler } from './previewScheduler';

const POLL_INTERVAL_MS = 1000;

/** Stands in for the phone's notification: it appears when one is due, and stays until tapped. */
export function NotificationBanner() {
  const { floatingShadow } = useTheme();
  const { insets, getSidePadding } = useScreenLayout();
  const [notification, setNotification] = useState<FakeNotification | null>(null);

  useEffect(() => {
    const timer = setInterval(() => {
      const [delivered] = previewScheduler.takeDelivered();
      if (delivered) setNotification(delivered);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  if (!notification) return null;
  const side = getSidePadding(size.singleColumnMax);
  const position = { top: insets.top + spacing.sm, left: side, right: side };
  return (
    <Card style={[styles.banner, position, { boxShadow: floatingShadow }]}>
      <ListRow
        icon={BellRing}
        title={notification.title}
        subtitle={notification.body}
        onPress={() => {
          setNotification(null);
          previewScheduler.tapNotification(notification);
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', paddingVertical: spacing.xs, pointerEvents: 'auto' },
});
