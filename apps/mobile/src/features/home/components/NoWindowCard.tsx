import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';

import { Chip } from '../../../components/ui/Chip';
import { getReasonIcon } from '../../../components/weather/factorIcons';
import { planStatusStyles } from '../../../components/weather/planStatusStyles';
import type { NoWindowPlan, PlanInput } from '../../../domain/plan/types';
import { getForecastArrivalDate } from '../../../domain/time/dateSelection';
import { getLocalDate } from '../../../domain/time/zonedTime';
import { useFormatter } from '../../../i18n/useFormatter';
import { formatFailure } from '../model/failureText';
import { MessageCard } from './MessageCard';

interface NoWindowCardProps {
  input: PlanInput;
  plan: NoWindowPlan;
  actions?: ReactNode;
  children?: ReactNode;
}

/** Why there is no leave time: the failing factors, or the data that is missing. */
export function NoWindowCard({
  input: { place, now },
  plan,
  actions,
  children,
}: NoWindowCardProps) {
  const format = useFormatter(place.timezone);
  const { t } = format;

  if (plan.missingData) {
    const arrivalDate = getForecastArrivalDate(plan.date);
    const isBeyondForecast = arrivalDate > getLocalDate(now, place.timezone);
    const arrivalLabel = t('home.noData.arrival', { date: format.formatDate(arrivalDate) });
    return (
      <MessageCard
        actions={actions}
        chips={
          isBeyondForecast ? (
            <Chip icon={CalendarClock} label={arrivalLabel} />
          ) : (
            <Chip {...planStatusStyles.noData} label={t('weather.planStatus.noData')} />
          )
        }
        title={t('home.noData.title')}
        paragraphs={[t(`home.noData.${isBeyondForecast ? 'beyondForecast' : plan.missingData}`)]}
      >
        {children}
      </MessageCard>
    );
  }

  return (
    <MessageCard
      actions={actions}
      chips={plan.failures.map(({ reason }) => (
        <Chip
          key={reason}
          icon={getReasonIcon(reason)}
          tone="error"
          label={t(`weather.reason.${reason}`)}
        />
      ))}
      title={t('weather.planStatus.none')}
      paragraphs={plan.failures.map((failure) => formatFailure(failure, format))}
    >
      {children}
    </MessageCard>
  );
}
