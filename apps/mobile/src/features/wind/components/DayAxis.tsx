import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/ui/Text';
import { removeDuplicates } from '../../../domain/common/statistics';
import { getLocalDate } from '../../../domain/time/zonedTime';
import { capitalizeText, type Formatter } from '../../../i18n/createFormatter';
import { useTheme } from '../../../theme/ThemeProvider';
import { spacing } from '../../../theme/tokens';

/** A day with a smaller share of the axis has no room for its label. */
const MIN_LABELLED_SHARE = 0.12;

/** Labels the slider: "Now" at its start, and each weekday at its midnight. */
export function DayAxis({ times, format }: { times: readonly string[]; format: Formatter }) {
  const { colors } = useTheme();
  const hourDates = times.map((time) => getLocalDate(time, format.timezone));
  return (
    <View aria-hidden style={styles.axis}>
      {removeDuplicates(hourDates).map((date, index) => {
        const share = hourDates.filter((hourDate) => hourDate === date).length / times.length;
        const weekday = capitalizeText(format.formatDate(date, 'weekdayShort'));
        return (
          <View key={date} style={{ flex: share * 100 }}>
            {share >= MIN_LABELLED_SHARE && (
              <Text
                variant="micro"
                color="textSecondary"
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                style={index > 0 && [styles.midnight, { borderColor: colors.outline }]}
              >
                {index === 0 ? format.t('common.now') : weekday}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', paddingTop: spacing.xs },
  midnight: { paddingLeft: spacing.xs, borderLeftWidth: 1 },
});
