import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/ui/Text';
import { PlanStatusIcon } from '../../../components/weather/PlanStatusIcon';
import { spacing } from '../../../theme/tokens';

const STATUSES = ['ok', 'partial', 'none', 'noData'] as const;

export function StatusLegend() {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      {STATUSES.map((status) => (
        <View key={status} style={styles.item}>
          <PlanStatusIcon status={status} />
          <Text variant="caption" color="textSecondary">
            {t(`weather.planStatus.${status}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
});
