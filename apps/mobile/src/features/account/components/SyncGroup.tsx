import MapPin from 'lucide-react-native/icons/map-pin';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { IconButton } from '../../../components/ui/IconButton';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { PLACE_LIMITS } from '../../../domain/records/place';
import { useFormatter } from '../../../i18n/useFormatter';
import { useNow } from '../../../services/device/clockStore';
import { useRecordStore } from '../../../services/storage/recordStore';
import { useTheme } from '../../../theme/ThemeProvider';
import { size } from '../../../theme/tokens';
import { useSyncSummary } from '../hooks/useSyncSummary';

interface SyncGroupProps {
  onPressSync: () => void;
  onPressPlaces: () => void;
}

export function SyncGroup({ onPressSync, onPressPlaces }: SyncGroupProps) {
  const format = useFormatter();
  const { t } = format;
  const { colors } = useTheme();
  const now = useNow();
  const { status, isSyncing, icon, tone, title, waitingText } = useSyncSummary();
  const placeCount = useRecordStore((state) => state.places.length);
  const syncedAtMs = useRecordStore((state) => state.syncedAtMs);
  const ageText =
    syncedAtMs === null ? undefined : format.formatUpdateAge(now.getTime() - syncedAtMs);

  function renderSyncControl() {
    if (status === 'signInRequired') return null;
    if (isSyncing) return <ActivityIndicator color={colors.primary} style={styles.spinner} />;
    return (
      <IconButton
        icon={RefreshCw}
        variant="tonal"
        label={t('account.sync.now')}
        onPress={onPressSync}
      />
    );
  }

  return (
    <ListGroup title={t('account.sync.group')}>
      <ListRow
        icon={icon}
        tone={tone}
        title={title}
        subtitle={waitingText ?? ageText}
        trailing={renderSyncControl()}
      />
      <ListRow
        icon={MapPin}
        title={t('account.places')}
        value={t('account.placeCount', {
          used: Math.min(placeCount, PLACE_LIMITS.signedIn),
          limit: PLACE_LIMITS.signedIn,
        })}
        onPress={onPressPlaces}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  spinner: { width: size.touchTarget },
});
