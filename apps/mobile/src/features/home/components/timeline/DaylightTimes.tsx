import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../../components/ui/Icon';
import { Text } from '../../../../components/ui/Text';
import type { Daylight } from '../../../../domain/daylight/daylight';
import type { Formatter } from '../../../../i18n/createFormatter';
import { spacing } from '../../../../theme/tokens';

const EVENT_ICONS = { sunrise: Sunrise, sunset: Sunset };

export function DaylightTimes({ daylight, format }: { daylight: Daylight; format: Formatter }) {
  const { t, formatTime } = format;
  if (daylight.polar) {
    return (
      <Text variant="caption" color="textSecondary">
        {t(daylight.polar === 'day' ? 'home.timeline.polarDay' : 'weather.reason.polarNight')}
      </Text>
    );
  }
  return (
    <View style={styles.events}>
      {(['sunrise', 'sunset'] as const).map((event) => {
        const time = daylight[event] && formatTime(daylight[event]);
        if (!time) return null;
        return (
          <View key={event} style={styles.event}>
            <Icon icon={EVENT_ICONS[event]} color="textSecondary" size={16} />
            <Text
              aria-label={t(`home.timeline.${event}`, { time })}
              variant="caption"
              color="textSecondary"
            >
              {time}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  events: { flexDirection: 'row', gap: spacing.md },
  event: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
