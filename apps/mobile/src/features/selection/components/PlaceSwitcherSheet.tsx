import { useRouter, type Href } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import List from 'lucide-react-native/icons/list';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { ChoiceList } from '../../../components/ui/ChoiceList';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { Sheet } from '../../../components/ui/Sheet';
import { playSelectionHaptic } from '../../../platform/haptics';
import { useRecordStore } from '../../../services/storage/recordStore';
import { selectPlace, useSelectedPlace } from '../hooks/useSelection';

export function PlaceSwitcherSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const router = useRouter();
  const places = useRecordStore((state) => state.places);
  const selectedPlace = useSelectedPlace();

  function openRoute(href: Href) {
    onClose();
    router.navigate(href);
  }

  return (
    <Sheet isOpen={isOpen} title={t('selection.switcher.title')} onClose={onClose}>
      <ChoiceList
        choices={places.map(({ id, name }) => ({ value: id, label: name, icon: MapPin }))}
        value={selectedPlace?.id ?? null}
        onChange={(placeId) => {
          playSelectionHaptic();
          selectPlace(placeId);
          onClose();
        }}
      />
      <ListGroup>
        <ListRow
          icon={Plus}
          title={t('selection.switcher.add')}
          onPress={() => openRoute('/setup')}
        />
        <ListRow
          icon={CalendarRange}
          title={t('selection.switcher.week')}
          onPress={() => openRoute('/week')}
        />
        <ListRow
          icon={List}
          title={t('selection.switcher.manage')}
          onPress={() => openRoute('/places')}
        />
      </ListGroup>
    </Sheet>
  );
}
