import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { Touchable } from '../../../components/ui/Touchable';
import { useFormatter } from '../../../i18n/useFormatter';
import { useNow } from '../../../services/device/clockStore';
import { radius, spacing } from '../../../theme/tokens';
import { openPlan } from '../../selection/openPlan';
import {
  getFirstRemainingDate,
  getTripPhase,
  listForecastDates,
  type TripEntry,
} from '../model/tripSchedule';
import { formatTripTiming } from '../model/tripText';
import { ForecastArrivalNote } from './ForecastArrivalNote';
import { TripForecast } from './TripForecast';
import { TripHeading } from './TripHeading';
import { TripSceneCard } from './TripSceneCard';

interface TripCardProps extends TripEntry {
  /** The nearest trip is illustrated. */
  isFirst: boolean;
}

export function TripCard({ trip, place, today, isFirst }: TripCardProps) {
  const router = useRouter();
  const format = useFormatter();
  const now = useNow();
  const isPast = getTripPhase(trip, today) === 'past';
  const isIllustrated = isFirst && !isPast;
  const timing = formatTripTiming(trip, today, format);
  const forecastDates = listForecastDates(trip, place.timezone, now);

  const openEditor = () => router.navigate({ pathname: '/trip', params: { tripId: trip.id } });
  const openFirstPlan = () => openPlan(place.id, getFirstRemainingDate(trip, place, now));

  const content = (
    <>
      <View style={styles.row}>
        <Touchable style={styles.heading} onPress={isPast ? openEditor : openFirstPlan}>
          <TripHeading
            placeName={place.name}
            trip={trip}
            today={today}
            timing={isPast || isIllustrated ? undefined : timing}
          />
        </Touchable>
        <IconButton
          icon={Pencil}
          label={format.t('trips.editNamed', { name: place.name })}
          onPress={openEditor}
        />
      </View>
      {forecastDates.length > 0 && (
        <TripForecast place={place} dates={forecastDates} endDate={trip.endDate} />
      )}
      {forecastDates.length === 0 && !isPast && (
        <Touchable onPress={openFirstPlan}>
          <ForecastArrivalNote startDate={trip.startDate} />
        </Touchable>
      )}
    </>
  );

  if (!isIllustrated) return <Card style={styles.card}>{content}</Card>;
  return <TripSceneCard label={timing}>{content}</TripSceneCard>;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  heading: { flex: 1, borderRadius: radius.field },
});
