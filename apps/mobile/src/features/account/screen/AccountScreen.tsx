import { useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { useGoBack } from '../../../hooks/useGoBack';
import { useSessionStore } from '../../../services/session/sessionStore';
import { useTheme } from '../../../theme/ThemeProvider';
import { AddressCard } from '../components/AddressCard';
import { RejectedChanges } from '../components/RejectedChanges';
import { SyncGroup } from '../components/SyncGroup';
import { useAccountActions } from '../hooks/useAccountActions';
import { useLeaveWhen } from '../hooks/useLeaveWhen';
import { useRejectionMessages } from '../hooks/useRejectionMessages';

export function AccountScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const router = useRouter();
  const goBack = useGoBack();
  const { user, sessionToken } = useSessionStore();
  const rejectionMessages = useRejectionMessages();
  const actions = useAccountActions();
  useLeaveWhen(user === null);
  if (!user) return null;

  const isBusy = actions.isSendingQueue || actions.isDeleting;
  const spinner = <ActivityIndicator color={colors.textSecondary} />;
  return (
    <ScreenFrame title={t('account.title')} onPressBack={goBack}>
      <AddressCard variant="gradient" label={t('account.signedInAs')} email={user.email} />
      <SyncGroup onPressSync={actions.syncNow} onPressPlaces={() => router.navigate('/places')} />
      {!sessionToken && (
        <Button label={t('account.card.action')} onPress={() => router.navigate('/sign-in')} />
      )}
      {rejectionMessages.length > 0 && (
        <RejectedChanges
          messages={rejectionMessages}
          onPressRetry={actions.retryRejected}
          onPressDiscard={actions.discardRejected}
        />
      )}
      <ListGroup title={t('account.manageGroup')}>
        <ListRow
          icon={LogOut}
          title={t('account.signOut.action')}
          disabled={isBusy}
          trailing={actions.isSendingQueue ? spinner : null}
          onPress={actions.signOut}
        />
        <ListRow
          icon={Trash}
          tone="error"
          title={t('account.deletion.action')}
          disabled={isBusy}
          trailing={actions.isDeleting ? spinner : null}
          onPress={actions.deleteAccount}
        />
      </ListGroup>
      {actions.hasDeletionFailed && (
        <Banner
          icon={CircleAlert}
          tone="error"
          message={t(sessionToken ? 'account.deletion.failed' : 'account.deletion.signInRequired')}
        />
      )}
    </ScreenFrame>
  );
}
