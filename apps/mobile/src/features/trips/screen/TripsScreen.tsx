import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { useScreenLayout } from '../../../components/ui/useScreenLayout';
import { useNow } from '../../../services/device/clockStore';
import { useIsSignedIn } from '../../../services/session/sessionStore';
import { useRecordStore } from '../../../services/storage/recordStore';
import { SignInCard } from '../../account/components/SignInCard';
import { SyncBanner } from '../../account/components/SyncBanner';
import { TripList } from '../components/TripList';
import { TripsIntroduction } from '../components/TripsIntroduction';
import { groupTrips } from '../model/tripSchedule';

export function TripsScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { isWide } = useScreenLayout();
  const now = useNow();
  const isSignedIn = useIsSignedIn();
  const places = useRecordStore((state) => state.places);
  const trips = useRecordStore((state) => state.trips);
  const sections = useMemo(() => groupTrips(trips, places, now), [trips, places, now]);
  const frameProps = { isTab: true, hasColumns: isWide, title: t('common.tabs.trips') };
  const addProps = { icon: Plus, label: t('trips.add'), onPress: () => router.navigate('/trip') };

  if (!isSignedIn) {
    return (
      <ScreenFrame {...frameProps}>
        <TripsIntroduction />
        <SignInCard title={t('trips.signIn.title')} message={t('trips.signIn.message')} />
      </ScreenFrame>
    );
  }
  if (sections.length === 0) {
    return (
      <ScreenFrame {...frameProps}>
        <SyncBanner />
        <TripsIntroduction>
          <Button {...addProps} />
        </TripsIntroduction>
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame
      {...frameProps}
      isScrollable={false}
      action={<IconButton {...addProps} variant="filled" />}
    >
      <TripList sections={sections} />
    </ScreenFrame>
  );
}
