import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SceneCard } from '../../../components/scene/SceneCard';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { PillButton } from '../../../components/ui/PillButton';
import { Skeleton } from '../../../components/ui/Skeleton';
import { Text } from '../../../components/ui/Text';
import { planStatusStyles } from '../../../components/weather/planStatusStyles';
import type { BestOuting } from '../../../domain/plan/bestOuting';
import { getLocalDate } from '../../../domain/time/zonedTime';
import { useFormatter } from '../../../i18n/useFormatter';
import { size, spacing } from '../../../theme/tokens';
import { ChipRow } from '../../home/components/ChipRow';
import { OutingChips } from '../../home/components/OutingChips';
import { describeCurrentConditions } from '../../home/model/currentConditions';
import { formatPlanReason } from '../../home/model/planText';
import { formatOutcome } from '../../places/model/outcomeText';
import { openPlan } from '../../selection/openPlan';
import type { WeekEntry } from '../model/weekSections';

export function BestOutingCard({ outing, now }: { outing: BestOuting<WeekEntry>; now: Date }) {
  const { plan, details, reason } = outing;
  const { place, forecast } = outing.subject;
  const format = useFormatter(place.timezone);
  const { t } = format;
  const { scene } = describeCurrentConditions(place, forecast, new Date(plan.windowStart), format);
  const { headline, detail } = formatOutcome(plan, format);
  const dayLabel = format.formatDayLabel(plan.date, getLocalDate(now, place.timezone));
  const isPartial = plan.status === 'partial';
  const hasChips = isPartial || details.cautions.length + details.uncheckedFactors.length > 0;

  return (
    <SceneCard scene={scene} badge={<Chip icon={Sparkles} label={t('week.best.title')} />}>
      <View>
        <Text role="heading" variant="heading" numberOfLines={2}>
          {place.name}
        </Text>
        <Text variant="cardTitle" color="primary">{`${dayLabel} · ${detail}`}</Text>
      </View>
      <View>
        <Text variant="bodyStrong">{t(`week.best.reason.${reason}`)}</Text>
        <Text color="textSecondary">{formatPlanReason(plan, details, format)}</Text>
      </View>
      {hasChips && (
        <ChipRow>
          {isPartial && (
            <Chip {...planStatusStyles.partial} label={t('weather.planStatus.partial')} />
          )}
          <OutingChips details={details} />
        </ChipRow>
      )}
      <PillButton
        variant="filled"
        label={headline}
        trailingIcon={ChevronRight}
        onPress={() => openPlan(place.id, plan.date)}
      />
    </SceneCard>
  );
}

export function BestOutingSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Card variant="hero" style={styles.skeleton}>
        <Skeleton height={104} borderRadius={spacing.lg} />
        <Skeleton width="65%" height={22} />
        <Skeleton width="50%" height={18} />
        <Skeleton height={14} />
        <Skeleton width="75%" height={14} />
        <Skeleton height={size.touchTarget} borderRadius={spacing.xxl} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
