import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { useRecordStore } from '../../../services/storage/recordStore';
import { countChangedRecords } from '../../../services/sync/recordWrites';
import { useSyncStatus, type SyncStatus } from '../../../services/sync/useSyncStatus';
import type { Tone } from '../../../theme/colors';

const STATUS_STYLES: Record<SyncStatus, { icon: LucideIcon; tone: Tone }> = {
  guest: { icon: Smartphone, tone: 'neutral' },
  synced: { icon: CloudCheck, tone: 'positive' },
  syncing: { icon: RefreshCw, tone: 'positive' },
  offline: { icon: CloudOff, tone: 'neutral' },
  failed: { icon: CloudAlert, tone: 'warning' },
  rejected: { icon: CloudAlert, tone: 'warning' },
  signInRequired: { icon: KeyRound, tone: 'warning' },
};

/** The sync state as the person reads it. `waitingText` is null when no change is queued. */
export function useSyncSummary() {
  const { t } = useTranslation();
  const { status, isSyncing } = useSyncStatus();
  const count = useRecordStore((state) => countChangedRecords(state.queue));
  return {
    status,
    isSyncing,
    ...STATUS_STYLES[status],
    title: t(`account.sync.status.${status}`),
    waitingText: count > 0 ? t('account.sync.waiting', { count }) : null,
  };
}
