import Link2 from 'lucide-react-native/icons/link-2';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/ui/Banner';
import { PillButton } from '../../../components/ui/PillButton';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { useGoBack } from '../../../hooks/useGoBack';
import { spacing } from '../../../theme/tokens';
import { useBeachSearch } from '../hooks/useBeachSearch';
import type { SetupRequest } from '../model/setupParams';
import { LinkWarning } from './LinkWarning';
import { LocationProblemBanner } from './LocationProblemBanner';
import { SearchField } from './SearchField';
import { SearchResultList } from './SearchResultList';

export function SearchStep({ request }: { request: SetupRequest }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { text, setText, location, results, selectBeach, openMap } = useBeachSearch(request);
  return (
    <ScreenFrame title={t('setup.search.title')} onPressBack={goBack}>
      <LinkWarning request={request} />
      {request.hasRoutineValues && (
        <Banner icon={Link2} tone="positive" message={t('setup.link.chooseBeach')} />
      )}
      <SearchField
        text={text}
        isSearching={results.isFetching || location.isPending}
        onChangeText={setText}
      />
      <View style={styles.actions}>
        <PillButton
          icon={LocateFixed}
          label={t('setup.search.useLocation')}
          variant={location.position ? 'filled' : 'tonal'}
          aria-busy={location.isPending}
          disabled={location.isPending}
          style={styles.action}
          onPress={location.request}
        />
        <PillButton
          icon={MapIcon}
          label={t('setup.search.pickOnMap')}
          style={styles.action}
          onPress={() => openMap()}
        />
      </View>
      <LocationProblemBanner problem={location.problem} />
      <SearchResultList
        results={results}
        position={location.position}
        onPressBeach={selectBeach}
        onPressMap={openMap}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
