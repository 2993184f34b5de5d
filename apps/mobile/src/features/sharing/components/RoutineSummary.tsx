import Car from 'lucide-react-native/icons/car';
import Hourglass from 'lucide-react-native/icons/hourglass';

import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { factorIcons } from '../../../components/weather/factorIcons';
import type { Factor } from '../../../domain/plan/factors';
import type { RoutineSettings } from '../../../domain/records/routine';
import type { Formatter } from '../../../i18n/createFormatter';
import { useFormatter } from '../../../i18n/useFormatter';

type FactorValues = [Factor, string | null | undefined][];

function listConditions(routine: RoutineSettings, format: Formatter): FactorValues {
  return [
    ['tide', format.t(`weather.tidePreference.${routine.tidePref}`)],
    ['temperature', format.formatTemperature({ min: routine.tempMinC, max: routine.tempMaxC })],
    ['wind', format.formatWind({ min: routine.windMinKmh, max: routine.windMaxKmh })],
    ['rain', format.t('routine.upTo', { value: format.formatPercent(routine.maxRainPct) })],
  ];
}

/** A limit that is unset has no value. */
function listLimits(routine: RoutineSettings, format: Formatter): FactorValues {
  const { t, formatLocalTime } = format;
  const formatMaximum = (
    limit: number | null | undefined,
    formatValue: (value: number) => string,
  ) => (typeof limit === 'number' ? t('routine.upTo', { value: formatValue(limit) }) : null);
  return [
    ['earliestLeave', routine.earliestLeaveTime && formatLocalTime(routine.earliestLeaveTime)],
    ['latestHome', routine.latestHomeTime && formatLocalTime(routine.latestHomeTime)],
    ['uv', formatMaximum(routine.maxUvIndex, format.formatNumber)],
    ['gust', formatMaximum(routine.maxGustKmh, format.formatWind)],
    ['wave', formatMaximum(routine.maxWaveM, format.formatHeight)],
    [
      'windDirection',
      routine.windDirections?.map((point) => t(`weather.compass.${point}`)).join(', '),
    ],
  ];
}

/** A routine, read-only, in the recipient's units. */
export function RoutineSummary({ routine }: { routine: RoutineSettings }) {
  const format = useFormatter();
  const { t, formatDuration } = format;
  const renderRows = (values: FactorValues) =>
    values.flatMap(([factor, value]) =>
      value ? (
        <ListRow
          key={factor}
          icon={factorIcons[factor]}
          title={t(`weather.factor.${factor}`)}
          value={value}
        />
      ) : (
        []
      ),
    );
  const limitRows = renderRows(listLimits(routine, format));

  return (
    <>
      <ListGroup title={t('sharing.routine')}>
        {renderRows(listConditions(routine, format))}
        <ListRow
          icon={Car}
          title={t('routine.field.travelMin')}
          value={formatDuration(routine.travelMin)}
        />
        <ListRow
          icon={Hourglass}
          title={t('routine.field.stayMin')}
          value={formatDuration(routine.stayMin)}
        />
      </ListGroup>
      {limitRows.length > 0 && <ListGroup title={t('sharing.limits')}>{limitRows}</ListGroup>}
    </>
  );
}
