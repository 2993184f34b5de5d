import { useRouter } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { Button } from '../../../components/ui/Button';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import type { Place } from '../../../domain/records/place';
import { useIsSignedIn } from '../../../services/session/sessionStore';
import { SyncBanner } from '../../account/components/SyncBanner';
import { useSelectedPlace } from '../hooks/useSelection';
import { useSelectionRoute } from '../hooks/useSelectionRoute';

interface SelectedPlaceGateProps {
  /** The screen's title while there is no place. */
  title: string;
  children: (place: Place) => ReactNode;
}

/** Its own component, so that a change of route parameters does not render the screen again. */
function SelectionRoute() {
  useSelectionRoute();
  return null;
}

/** Renders a tab for the selected place, or the invitation to choose a first beach. */
export function SelectedPlaceGate({ title, children }: SelectedPlaceGateProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const place = useSelectedPlace();
  const isSignedIn = useIsSignedIn();
  if (place) {
    return (
      <>
        <SelectionRoute />
        {children(place)}
      </>
    );
  }
  return (
    <ScreenFrame isTab title={title}>
      <SyncBanner />
      <EmptyState
        icon={MapPin}
        title={t('selection.empty.title')}
        message={t('selection.empty.message')}
      >
        <Button label={t('selection.empty.choose')} onPress={() => router.push('/setup')} />
        {!isSignedIn && (
          <Button
            variant="text"
            label={t('selection.empty.signIn')}
            onPress={() => router.push('/sign-in')}
          />
        )}
      </EmptyState>
    </ScreenFrame>
  );
}
