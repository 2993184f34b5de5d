import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { getReasonIcon } from '../../../components/weather/factorIcons';
import { PlanStatusIcon } from '../../../components/weather/PlanStatusIcon';
import { planStatusStyles } from '../../../components/weather/planStatusStyles';
import { hasWindow } from '../../../domain/plan/computePlan';
import type { Plan } from '../../../domain/plan/types';
import type { Formatter } from '../../../i18n/createFormatter';
import { toneRoles } from '../../../theme/colors';
import { useTheme } from '../../../theme/ThemeProvider';
import { radius } from '../../../theme/tokens';
import { formatOutcome } from '../../places/model/outcomeText';
import { openPlan } from '../../selection/openPlan';

interface PlanCellProps {
  plan: Plan;
  placeName: string;
  /** The formatter for the place's zone. */
  format: Formatter;
  isBest?: boolean;
}

export const CELL_HEIGHT = 60;
/** Inside the touch target, so that neighbouring cells leave no dead space between them. */
export const CELL_INSET = 2;
/** Seven columns leave no room for more; the spoken label and Home carry the full text. */
export const GRID_MAX_FONT_SCALE = 1.2;

/** One date at one place: the status with its window or first reason. It opens that plan. */
export function PlanCell({ plan, placeName, format, isBest = false }: PlanCellProps) {
  const { t } = format;
  const { colors } = useTheme();
  const { foreground, container } = toneRoles[planStatusStyles[plan.status].tone];
  const color = isBest ? 'onPrimary' : foreground;
  const [failure] = plan.failures;
  const labels = [
    placeName,
    format.formatDate(plan.date, 'long'),
    t(isBest ? 'week.best.title' : `weather.planStatus.${plan.status}`),
    formatOutcome(plan, format).detail,
  ];
  const times = hasWindow(plan) ? [plan.windowStart, plan.windowEnd] : [];
  const windowColor = isBest ? colors.primary : colors[container];

  return (
    <Touchable
      aria-label={labels.filter(Boolean).join(', ')}
      style={styles.target}
      onPress={() => openPlan(plan.placeId, plan.date)}
    >
      <View
        style={[
          styles.cell,
          { backgroundColor: hasWindow(plan) ? windowColor : colors.background },
        ]}
      >
        {isBest ? (
          <Icon icon={Sparkles} color={color} size={16} />
        ) : (
          <PlanStatusIcon status={plan.status} />
        )}
        {failure && <Icon icon={getReasonIcon(failure.reason)} color="textSecondary" size={16} />}
        <View>
          {times.map((time) => (
            <Text
              key={time}
              variant="micro"
              color={color}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
              style={styles.time}
            >
              {format.splitTime(time).period
                ? format.formatAxisHour(time)
                : format.formatTime(time)}
            </Text>
          ))}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, padding: CELL_INSET, borderRadius: radius.field },
  cell: {
    minHeight: CELL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.field,
  },
  time: { lineHeight: 14, letterSpacing: -0.2 },
});
