import { useCallback, useState, type ReactElement } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { useScreenLayout } from '../../../components/ui/useScreenLayout';
import type { Place } from '../../../domain/records/place';
import { size, spacing } from '../../../theme/tokens';
import { usePlaceActions } from '../hooks/usePlaceActions';
import { PlaceOptionsSheet } from './PlaceOptionsSheet';
import { PlaceRow } from './PlaceRow';
import { SWIPE_THRESHOLD } from './SwipeToDelete';

interface PlaceListProps {
  places: Place[];
  header: ReactElement;
  footer: ReactElement;
}

/** Leaves horizontal movement to the rows' swipe and to the system's back gesture. */
function createDragGesture() {
  return Gesture.Pan()
    .activeOffsetY([-spacing.sm, spacing.sm])
    .failOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
}

export function PlaceList({ places, header, footer }: PlaceListProps) {
  const { insets, getSidePadding } = useScreenLayout();
  const actions = usePlaceActions();
  const [dragGesture] = useState(createDragGesture);
  const [isScrollEnabled, setIsScrollEnabled] = useState(true);
  // The id outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState({ placeId: '', isOpen: false });
  const openSheet = useCallback((placeId: string) => setSheet({ placeId, isOpen: true }), []);
  const sheetPlace = places.find(({ id }) => id === sheet.placeId);

  return (
    <>
      <ReorderableList
        data={places}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <PlaceRow
            place={item}
            index={index}
            placeCount={places.length}
            actions={actions}
            onPressOptions={openSheet}
            onScrollEnabledChange={setIsScrollEnabled}
          />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        panGesture={dragGesture}
        scrollEnabled={isScrollEnabled}
        contentContainerStyle={{
          paddingHorizontal: getSidePadding(size.singleColumnMax),
          paddingBottom: insets.bottom + spacing.xxl,
        }}
        onReorder={({ from, to }) => actions.movePlace(from, to)}
      />
      {sheetPlace && (
        <PlaceOptionsSheet
          isOpen={sheet.isOpen}
          place={sheetPlace}
          index={places.indexOf(sheetPlace)}
          placeCount={places.length}
          actions={actions}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </>
  );
}
