import { useRouter } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TimerOff from 'lucide-react-native/icons/timer-off';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { Button } from '../../../components/ui/Button';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { useSessionStore } from '../../../services/session/sessionStore';
import { useRecordStore } from '../../../services/storage/recordStore';
import { countUnconfirmedChanges } from '../../../services/sync/replica';
import { useTheme } from '../../../theme/ThemeProvider';
import { AddressCard } from '../components/AddressCard';
import { SignInConfirmation } from '../components/SignInConfirmation';
import { useLinkVerification } from '../hooks/useLinkVerification';

export function LinkVerificationScreen({ token }: { token: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const router = useRouter();
  const { user, sessionToken } = useSessionStore();
  const unsentCount = useRecordStore(countUnconfirmedChanges);
  const { state, acceptSignIn, retry, cancel } = useLinkVerification(token);

  function renderStep() {
    switch (state.step) {
      case 'verifying':
        return (
          <EmptyState
            icon={Hourglass}
            title={t('account.verifying.title')}
            message={t('account.verifying.message')}
          >
            <ActivityIndicator
              aria-label={t('common.loading')}
              size="large"
              color={colors.primary}
            />
          </EmptyState>
        );
      case 'confirming':
        return (
          <SignInConfirmation
            email={state.result.user.email}
            currentEmail={user?.email}
            unsentCount={unsentCount}
            onPressAccept={() => acceptSignIn(state.result)}
            onPressCancel={cancel}
          />
        );
      case 'failed':
        return (
          <EmptyState
            icon={CloudOff}
            tone="warning"
            weather="cloudy"
            title={t('account.verifyFailed.title')}
            message={t('account.verifyFailed.message')}
          >
            <Button label={t('common.retry')} onPress={retry} />
          </EmptyState>
        );
      case 'expired':
        return user && sessionToken ? (
          <EmptyState
            icon={UserRoundCheck}
            title={t('account.alreadySignedIn.title')}
            message={t('account.alreadySignedIn.message')}
          >
            <AddressCard label={t('account.signedInAs')} email={user.email} />
            <Button label={t('account.alreadySignedIn.action')} onPress={cancel} />
          </EmptyState>
        ) : (
          <EmptyState
            icon={TimerOff}
            tone="warning"
            weather="partlyCloudy"
            title={t('account.expired.title')}
            message={t('account.expired.message')}
          >
            <Button
              label={t('account.expired.action')}
              onPress={() => router.replace('/sign-in')}
            />
          </EmptyState>
        );
    }
  }

  return (
    <ScreenFrame title={t('account.signIn.title')} onPressBack={cancel}>
      {renderStep()}
    </ScreenFrame>
  );
}
