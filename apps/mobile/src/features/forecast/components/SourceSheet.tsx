import Clock from 'lucide-react-native/icons/clock';
import CloudSun from 'lucide-react-native/icons/cloud-sun';

import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { Sheet } from '../../../components/ui/Sheet';
import { DataFooter } from '../../../components/weather/DataFooter';
import { getAgeMs, isStale } from '../../../domain/comfort/staleness';
import type { Forecast } from '../../../domain/forecast/types';
import { computePlan } from '../../../domain/plan/computePlan';
import { describePlan } from '../../../domain/plan/outingDetails';
import type { Place } from '../../../domain/records/place';
import type { LocalDate } from '../../../domain/time/calendar';
import { useFormatter } from '../../../i18n/useFormatter';
import { useNow } from '../../../services/device/clockStore';
import { useRoutine } from '../../selection/hooks/useSelection';
import { formatDayAndTime } from '../model/formatDayAndTime';
import { ConfidenceCard } from './ConfidenceCard';
import { TideSourceGroup } from './TideSourceGroup';

interface SourceDetailsProps {
  place: Place;
  forecast: Forecast;
  date: LocalDate;
}

function SourceDetails({ place, forecast, date }: SourceDetailsProps) {
  const format = useFormatter(place.timezone);
  const { t } = format;
  const now = useNow();
  const input = { place, routine: useRoutine(place.id), forecast, date, now };
  const { confidence } = describePlan(input, computePlan(input));
  const [firstHour] = forecast.hours;
  return (
    <>
      <ConfidenceCard confidence={confidence} date={date} />
      {firstHour && (
        <ListGroup title={t('forecast.source.weather')}>
          <ListRow icon={CloudSun} title={t('forecast.source.provider')} value={firstHour.source} />
          <ListRow
            icon={Clock}
            tone={isStale(firstHour.issuedAt, now) ? 'warning' : 'positive'}
            title={format.formatUpdateAge(getAgeMs(firstHour.issuedAt, now))}
            subtitle={formatDayAndTime(format, firstHour.issuedAt, now)}
          />
        </ListGroup>
      )}
      <TideSourceGroup tideSource={forecast.tideSource} />
      <DataFooter attributions={forecast.attributions} isSimulated={forecast.simulated} />
    </>
  );
}

interface SourceSheetProps extends SourceDetailsProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Where the data comes from, and how far the plan for `date` can be trusted. */
export function SourceSheet({ isOpen, onClose, ...detailsProps }: SourceSheetProps) {
  const { t } = useFormatter();
  return (
    <Sheet isOpen={isOpen} title={t('forecast.source.title')} onClose={onClose}>
      <SourceDetails {...detailsProps} />
    </Sheet>
  );
}
