import { useRouter } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui/Banner';
import { useServices } from '../../../services/ServicesProvider';
import { retryFailedWrites, useStorageStatusStore } from '../../../services/storage/deviceStorage';
import { useRecordStore } from '../../../services/storage/recordStore';
import { requestSync } from '../../../services/sync/syncQuery';
import { useRejectionMessages } from '../hooks/useRejectionMessages';
import { useSyncSummary } from '../hooks/useSyncSummary';

/** The most urgent problem with saving or syncing, and its remedy. Renders nothing without one. */
export function SyncBanner() {
  const { t } = useTranslation();
  const router = useRouter();
  const services = useServices();
  const { status, icon, title, waitingText } = useSyncSummary();
  const [rejectionMessage] = useRejectionMessages();
  const hasFailedWrite = useStorageStatusStore((state) => state.hasFailedWrite);
  const isRestored = useRecordStore((state) => state.syncedAtMs !== null);
  const retrySync = { label: t('common.retry'), onPress: () => void requestSync(services) };

  if (hasFailedWrite) {
    const action = { label: t('common.retry'), onPress: retryFailedWrites };
    return (
      <Banner
        icon={HardDrive}
        tone="error"
        message={t('account.sync.storageFailed')}
        action={action}
      />
    );
  }
  if (status === 'signInRequired') {
    const action = { label: t('account.signIn.title'), onPress: () => router.navigate('/sign-in') };
    return <Banner icon={icon} message={title} action={action} />;
  }
  if (rejectionMessage) {
    const action = { label: t('account.sync.review'), onPress: () => router.navigate('/account') };
    return <Banner icon={CloudAlert} message={rejectionMessage} action={action} />;
  }
  if (!isRestored && (status === 'failed' || status === 'offline')) {
    return <Banner icon={icon} message={t('account.sync.notRestored')} action={retrySync} />;
  }
  if (status === 'failed' && waitingText) {
    return <Banner icon={icon} message={`${title} · ${waitingText}`} action={retrySync} />;
  }
  return null;
}
