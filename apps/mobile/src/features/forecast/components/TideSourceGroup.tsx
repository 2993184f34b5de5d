import Gauge from 'lucide-react-native/icons/gauge';
import Ruler from 'lucide-react-native/icons/ruler';

import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { factorIcons } from '../../../components/weather/factorIcons';
import { removeDuplicates } from '../../../domain/common/statistics';
import type { TideSource } from '../../../domain/forecast/types';
import { useFormatter } from '../../../i18n/useFormatter';
import { confidenceTones } from '../model/tones';

export function TideSourceGroup({ tideSource }: { tideSource: TideSource }) {
  const { t, formatDistance } = useFormatter();
  const { kind, confidence, stationName, locality, distanceKm, datum } = tideSource;
  const title = t('weather.factor.tide');

  if (kind !== 'station' && kind !== 'model') {
    return (
      <ListGroup title={title}>
        <ListRow icon={factorIcons.tide} tone="neutral" title={t(`weather.tide.${kind}`)} />
      </ListGroup>
    );
  }
  return (
    <ListGroup title={title}>
      {kind === 'station' ? (
        <ListRow
          icon={factorIcons.tide}
          title={t('forecast.source.station')}
          subtitle={
            distanceKm === null
              ? undefined
              : t('forecast.source.distance', { distance: formatDistance(distanceKm) })
          }
          value={removeDuplicates([stationName, locality].filter(Boolean)).join(', ')}
        />
      ) : (
        <ListRow
          icon={factorIcons.tide}
          title={t('forecast.source.model')}
          subtitle={t('forecast.source.modelNote')}
        />
      )}
      <ListRow
        icon={Gauge}
        tone={confidenceTones[confidence]}
        title={t(`weather.confidence.${confidence}`)}
        subtitle={tideSource.stationsDisagree ? t('forecast.source.stationsDisagree') : undefined}
      />
      {datum !== null && (
        <ListRow
          icon={Ruler}
          title={t('forecast.table.labelledValue', {
            label: t('forecast.source.datum'),
            value: datum,
          })}
          subtitle={t('forecast.source.datumNote')}
        />
      )}
    </ListGroup>
  );
}
