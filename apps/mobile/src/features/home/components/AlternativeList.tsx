import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { DividedList } from '../../../components/ui/DividedList';
import { ListRow } from '../../../components/ui/ListRow';
import { getLocalDate } from '../../../domain/time/zonedTime';
import { useFormatter } from '../../../i18n/useFormatter';
import { spacing } from '../../../theme/tokens';
import { selectDate } from '../../selection/hooks/useSelection';
import { useAlternatives } from '../hooks/useAlternatives';
import { formatRoutineChange } from '../model/planText';
import type { HomeInput } from '../model/types';

interface AlternativeListProps {
  input: HomeInput;
  onPressRoutine: () => void;
}

/** What to do instead, so that "No suitable window" always has a next step. */
export function AlternativeList({ input, onPressRoutine }: AlternativeListProps) {
  const { place, date, now } = input;
  const { goodDay, otherPlace, suggestion, applySuggestion } = useAlternatives(input);
  const format = useFormatter(place.timezone);
  const { t } = format;
  const otherConditions = otherPlace?.details.conditions;

  return (
    <View style={styles.list}>
      <Divider bold />
      <DividedList>
        {goodDay && (
          <ListRow
            icon={CalendarCheck}
            title={t('home.alternative.goodDay', {
              day: format.formatDayLabel(goodDay.date, getLocalDate(now, place.timezone)),
            })}
            subtitle={t(
              `home.alternative.${goodDay.date > date ? 'nextGoodDay' : 'earlierGoodDay'}`,
            )}
            onPress={() => selectDate(place, goodDay.date)}
          />
        )}
        {otherPlace && otherConditions && (
          <ListRow
            icon={MapPin}
            title={t('home.alternative.place', { name: otherPlace.subject.place.name })}
            subtitle={t('home.alternative.placeDetail', {
              temperature: format.formatTemperature(otherConditions.tempC.mean),
              wind: format.formatWind(otherConditions.windKmh.mean),
            })}
            onPress={() => selectDate(otherPlace.subject.place, date)}
          />
        )}
        {suggestion ? (
          <ListRow
            icon={WandSparkles}
            title={suggestion.changes
              .map((change) => formatRoutineChange(change, format))
              .join('\n')}
            subtitle={t('home.alternative.changeDetail')}
            onPress={() => applySuggestion(suggestion)}
          />
        ) : (
          !goodDay && (
            <ListRow
              icon={SlidersHorizontal}
              title={t('home.editRoutine')}
              subtitle={t('home.alternative.editDetail')}
              onPress={onPressRoutine}
            />
          )
        )}
      </DividedList>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginBottom: -spacing.md },
});
