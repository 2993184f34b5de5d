import { StyleSheet } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { Text } from '../../../components/ui/Text';
import { getReasonIcon } from '../../../components/weather/factorIcons';
import { planStatusStyles } from '../../../components/weather/planStatusStyles';
import type { NowEvaluation } from '../../../domain/plan/evaluateNow';
import { useFormatter } from '../../../i18n/useFormatter';
import { spacing } from '../../../theme/tokens';
import { formatFailureLabel } from '../model/failureText';
import { CardHeading } from './CardHeading';
import { ChipRow } from './ChipRow';
import { OutingChips } from './OutingChips';

/** The outcome of leaving this minute, whichever date is selected. */
export function NowCard({ evaluation, timezone }: { evaluation: NowEvaluation; timezone: string }) {
  const format = useFormatter(timezone);
  const { t, formatTime } = format;
  const { status, failures, arriveAt } = evaluation;
  return (
    <Card accessible testID="now-card" style={styles.card}>
      <CardHeading title={t('common.now')}>
        <Text variant="caption" color="textSecondary">
          {t('home.now.arrival', { time: formatTime(arriveAt) })}
        </Text>
      </CardHeading>
      <ChipRow>
        {status === 'suitable' && (
          <>
            <Chip {...planStatusStyles.ok} label={t('home.now.suitable')} />
            <OutingChips details={evaluation} />
          </>
        )}
        {status === 'noData' && <Chip {...planStatusStyles.noData} label={t('home.now.noData')} />}
        {failures.map((failure) => (
          <Chip
            key={failure.reason}
            icon={getReasonIcon(failure.reason)}
            tone="warning"
            label={formatFailureLabel(failure, format)}
          />
        ))}
      </ChipRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
