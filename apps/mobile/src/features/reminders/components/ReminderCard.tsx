import BellRing from 'lucide-react-native/icons/bell-ring';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { showToast } from '../../../components/ui/toastStore';
import { Touchable } from '../../../components/ui/Touchable';
import { BeachTimeNote } from '../../../components/weather/BeachTimeNote';
import { capitalizeText } from '../../../i18n/createFormatter';
import { useFormatter } from '../../../i18n/useFormatter';
import { size, spacing } from '../../../theme/tokens';
import { openPlan } from '../../selection/openPlan';
import { useReminder, type ReminderProps } from '../hooks/useReminder';
import { ReminderStatus } from './ReminderStatus';

/** An active reminder in the list: it opens its plan, changes its lead time or turns off. */
export function ReminderCard({ place, date }: ReminderProps) {
  const { t, formatDate } = useFormatter(place.timezone);
  const { setEnabled } = useReminder({ place, date });

  function disableReminder() {
    setEnabled(false);
    showToast({
      message: t('reminders.list.turnedOff'),
      action: { label: t('common.undo'), onPress: () => setEnabled(true) },
    });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Touchable style={styles.titles} onPress={() => openPlan(place.id, date)}>
          <Text variant="cardTitle">{place.name}</Text>
          <Text variant="caption" color="textSecondary">
            {capitalizeText(formatDate(date, 'long'))}
          </Text>
        </Touchable>
        <IconButton
          icon={BellRing}
          variant="filled"
          label={t('reminders.list.turnOff', { place: place.name })}
          onPress={disableReminder}
        />
      </View>
      <ReminderStatus place={place} date={date} />
      <BeachTimeNote timezone={place.timezone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, minHeight: size.touchTarget, justifyContent: 'center' },
});
