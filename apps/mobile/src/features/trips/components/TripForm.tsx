import { useRouter } from 'expo-router';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';

import { PickerField } from '../../../components/PickerField';
import { Button } from '../../../components/ui/Button';
import { Columns } from '../../../components/ui/Columns';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { useScreenLayout } from '../../../components/ui/useScreenLayout';
import type { Place } from '../../../domain/records/place';
import type { Trip } from '../../../domain/records/trip';
import { useFormatter } from '../../../i18n/useFormatter';
import { useTripForm } from '../hooks/useTripForm';
import { getTripPhase } from '../model/tripSchedule';
import { formatTripTiming } from '../model/tripText';
import { DateField } from './DateField';
import { TripHeading } from './TripHeading';
import { TripSceneCard } from './TripSceneCard';

export function TripForm({ trip, defaultPlace }: { trip: Trip | undefined; defaultPlace: Place }) {
  const router = useRouter();
  const format = useFormatter();
  const { t } = format;
  const { isWide, isShort } = useScreenLayout();
  const form = useTripForm(trip, defaultPlace);
  const { place, dates, today, error } = form;

  function formatLabel(): string {
    if (error) return t('trips.form.checkDates');
    if (getTripPhase(dates, today) === 'past') return t('trips.form.datesPassed');
    return formatTripTiming(dates, today, format);
  }

  return (
    <ScreenFrame
      hasColumns={isWide}
      title={t(trip ? 'trips.form.editTitle' : 'trips.form.newTitle')}
      footer={<Button label={t('trips.form.save')} disabled={!!error} onPress={form.submitForm} />}
      onPressBack={form.goBack}
    >
      {!isShort && (
        <TripSceneCard label={formatLabel()}>
          <TripHeading placeName={place.name} trip={dates} today={today} hasDates={!error} />
        </TripSceneCard>
      )}
      <Columns
        start={
          <ListGroup title={t('trips.form.where')}>
            <PickerField
              icon={MapPin}
              title={t('trips.form.place')}
              choices={form.places.map(({ id, name }) => ({ value: id, label: name }))}
              value={place.id}
              onChange={form.setPlaceId}
            />
            {!trip && (
              <ListRow
                icon={Plus}
                title={t('selection.switcher.add')}
                onPress={() =>
                  router.navigate({ pathname: '/setup', params: { returnTo: 'trip' } })
                }
              />
            )}
          </ListGroup>
        }
        end={
          <ListGroup title={t('trips.form.when')}>
            <DateField
              icon={CalendarArrowUp}
              title={t('trips.form.startDate')}
              value={dates.startDate}
              onChange={form.setStartDate}
            />
            <DateField
              icon={CalendarArrowDown}
              title={t('trips.form.endDate')}
              value={dates.endDate}
              error={error}
              onChange={form.setEndDate}
            />
          </ListGroup>
        }
      />
      {trip && (
        <Button
          variant="danger"
          icon={Trash}
          label={t('trips.delete.action')}
          onPress={() => void form.requestDeletion(trip.id)}
        />
      )}
    </ScreenFrame>
  );
}
