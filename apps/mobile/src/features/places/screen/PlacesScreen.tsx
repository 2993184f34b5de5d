import { Stack, useRouter } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/ui/IconButton';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { Text } from '../../../components/ui/Text';
import { PLACE_LIMITS } from '../../../domain/records/place';
import { useGoBack } from '../../../hooks/useGoBack';
import { useIsSignedIn } from '../../../services/session/sessionStore';
import { useRecordStore } from '../../../services/storage/recordStore';
import { spacing } from '../../../theme/tokens';
import { SignInCard } from '../../account/components/SignInCard';
import { SyncBanner } from '../../account/components/SyncBanner';
import { SyncStatus } from '../../account/components/SyncStatus';
import { ForecastCredits } from '../components/ForecastCredits';
import { LocalTimesNote } from '../components/LocalTimesNote';
import { NoPlacesNotice } from '../components/NoPlacesNotice';
import { PlaceList } from '../components/PlaceList';

/** From iOS 26 a swipe anywhere goes back, which would take the swipe that closes a row. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export function PlacesScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const isSignedIn = useIsSignedIn();
  const places = useRecordStore((state) => state.places);
  const placeCount = places.length;

  if (placeCount === 0) {
    return (
      <ScreenFrame title={t('places.title')} onPressBack={goBack}>
        <SyncBanner />
        <NoPlacesNotice />
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame
      isScrollable={false}
      title={t('places.title')}
      subtitle={
        isSignedIn ? t('places.count', { placeCount, limit: PLACE_LIMITS.signedIn }) : undefined
      }
      action={
        <IconButton
          icon={Plus}
          variant="filled"
          label={t('selection.switcher.add')}
          onPress={() => router.navigate('/setup')}
        />
      }
      onPressBack={goBack}
    >
      <Stack.Screen options={SCREEN_OPTIONS} />
      <PlaceList
        places={places}
        header={
          <View style={[styles.stack, styles.header]}>
            <SyncBanner />
            <ListGroup>
              <ListRow
                icon={CalendarRange}
                title={t('selection.switcher.week')}
                subtitle={t('places.weekDetail')}
                onPress={() => router.navigate('/week')}
              />
            </ListGroup>
            <LocalTimesNote places={places} />
          </View>
        }
        footer={
          <View style={styles.stack}>
            {!isSignedIn && <SignInCard />}
            {placeCount > 1 && (
              <Text variant="caption" color="textSecondary" align="center">
                {t('places.hint')}
              </Text>
            )}
            <SyncStatus />
            <ForecastCredits places={places} />
          </View>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  header: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
