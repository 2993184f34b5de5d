import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Pencil from 'lucide-react-native/icons/pencil';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { Sheet } from '../../../components/ui/Sheet';
import type { Place } from '../../../domain/records/place';
import type { PlaceActions } from '../hooks/usePlaceActions';
import { listPlaceMoves } from '../model/placeMoves';

interface PlaceOptionsSheetProps {
  isOpen: boolean;
  place: Place;
  index: number;
  placeCount: number;
  actions: PlaceActions;
  onClose: () => void;
}

const MOVE_ICONS = { up: ArrowUp, down: ArrowDown, top: ArrowUpToLine };

/** Every action on a place, without a gesture. It stays open after a move, for the next one. */
export function PlaceOptionsSheet({
  isOpen,
  place,
  index,
  placeCount,
  actions,
  onClose,
}: PlaceOptionsSheetProps) {
  const { t } = useTranslation();

  function runAction(action: (place: Place) => unknown) {
    onClose();
    action(place);
  }

  return (
    <Sheet isOpen={isOpen} title={place.name} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon={Pencil}
          title={t('places.rename.action')}
          onPress={() => runAction(actions.openRename)}
        />
        <ListRow
          icon={SlidersHorizontal}
          title={t('home.editRoutine')}
          onPress={() => runAction(actions.openRoutine)}
        />
      </ListGroup>
      {placeCount > 1 && (
        <ListGroup title={t('places.position', { position: index + 1, placeCount })}>
          {listPlaceMoves(index, placeCount).map(({ kind, toIndex, isPossible }) => (
            <ListRow
              key={kind}
              icon={MOVE_ICONS[kind]}
              title={t(`places.move.${kind}`)}
              trailing={null}
              disabled={!isPossible}
              style={!isPossible && styles.disabled}
              onPress={() => actions.movePlace(index, toIndex)}
            />
          ))}
        </ListGroup>
      )}
      <ListGroup>
        <ListRow
          icon={Trash}
          tone="error"
          title={t('places.delete.action')}
          trailing={null}
          onPress={() => runAction(actions.requestDeletion)}
        />
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.4 },
});
