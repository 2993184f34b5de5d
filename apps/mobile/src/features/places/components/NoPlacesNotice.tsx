import { useRouter } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { Button } from '../../../components/ui/Button';
import { useIsSignedIn } from '../../../services/session/sessionStore';

/** Invites a person without a place to choose a first beach. */
export function NoPlacesNotice() {
  const { t } = useTranslation();
  const router = useRouter();
  const isSignedIn = useIsSignedIn();
  return (
    <EmptyState
      icon={MapPin}
      title={t('selection.empty.title')}
      message={t('selection.empty.message')}
    >
      <Button label={t('selection.empty.choose')} onPress={() => router.navigate('/setup')} />
      {!isSignedIn && (
        <Button
          variant="text"
          label={t('selection.empty.signIn')}
          onPress={() => router.navigate('/sign-in')}
        />
      )}
    </EmptyState>
  );
}
