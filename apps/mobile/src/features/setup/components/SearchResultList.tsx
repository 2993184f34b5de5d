import Building from 'lucide-react-native/icons/building';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapIcon from 'lucide-react-native/icons/map';
import Parasol from 'lucide-react-native/icons/parasol';
import SearchX from 'lucide-react-native/icons/search-x';

import { AttributionLinks } from '../../../components/AttributionLinks';
import { EmptyState } from '../../../components/EmptyState';
import { Button } from '../../../components/ui/Button';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import type { Position } from '../../../domain/map/mercator';
import { getCountryName } from '../../../i18n/countryNames';
import { useFormatter } from '../../../i18n/useFormatter';
import type { RemoteData } from '../../../services/forecast/remoteData';
import {
  joinPlaceLabels,
  measureDistanceKm,
  SEARCH_ATTRIBUTIONS,
  type Beach,
  type SearchResults,
  type Town,
} from '../model/searchResults';
import { SearchSkeleton } from './SearchSkeleton';

interface SearchResultListProps {
  results: RemoteData<SearchResults>;
  position?: Position;
  onPressBeach: (beach: Beach) => void;
  onPressMap: (center?: Position) => void;
}

export function SearchResultList(props: SearchResultListProps) {
  const { results, position, onPressBeach, onPressMap } = props;
  const { t, formatDistance } = useFormatter();

  function describeResult(result: Beach | Town): string {
    return joinPlaceLabels(
      position && formatDistance(measureDistanceKm(position, result)),
      'region' in result ? result.region : result.locality,
      getCountryName(result.countryCode),
    );
  }

  if (!results.data) {
    if (!results.problem) return <SearchSkeleton />;
    return (
      <EmptyState
        icon={CloudOff}
        tone="warning"
        weather="cloudy"
        title={t(`setup.search.${results.problem}.title`)}
        message={t(`setup.search.${results.problem}.message`)}
      >
        <Button label={t('common.retry')} isLoading={results.isFetching} onPress={results.retry} />
      </EmptyState>
    );
  }

  const { kind, beaches, towns } = results.data;
  if (beaches.length === 0 && towns.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('setup.search.empty.title')}
        message={t('setup.search.empty.message')}
      >
        <Button icon={MapIcon} label={t('setup.search.pickOnMap')} onPress={() => onPressMap()} />
      </EmptyState>
    );
  }

  return (
    <>
      {beaches.length > 0 && (
        <ListGroup title={t(`setup.search.${kind}`)}>
          {beaches.map((beach) => (
            <ListRow
              key={beach.id}
              icon={Parasol}
              title={beach.name}
              subtitle={describeResult(beach)}
              onPress={() => onPressBeach(beach)}
            />
          ))}
        </ListGroup>
      )}
      {towns.length > 0 && (
        <ListGroup title={t('setup.search.towns')}>
          {towns.map((town) => (
            <ListRow
              key={town.id}
              icon={Building}
              tone="neutral"
              title={town.name}
              subtitle={describeResult(town)}
              onPress={() => onPressMap(town)}
            />
          ))}
        </ListGroup>
      )}
      <AttributionLinks attributions={SEARCH_ATTRIBUTIONS} />
    </>
  );
}
