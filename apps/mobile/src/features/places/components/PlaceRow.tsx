import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { Touchable } from '../../../components/ui/Touchable';
import type { Place } from '../../../domain/records/place';
import { playToggleHaptic } from '../../../platform/haptics';
import { radius, size, spacing } from '../../../theme/tokens';
import { openPlan } from '../../selection/openPlan';
import type { PlaceActions } from '../hooks/usePlaceActions';
import { usePlaceOutcome } from '../hooks/usePlaceOutcome';
import { listPlaceMoves } from '../model/placeMoves';
import { PlaceSummary } from './PlaceSummary';
import { SwipeToDelete } from './SwipeToDelete';

interface PlaceRowProps {
  place: Place;
  index: number;
  placeCount: number;
  actions: PlaceActions;
  onPressOptions: (placeId: string) => void;
  onScrollEnabledChange: (isEnabled: boolean) => void;
}

/** Long enough that a tap or a scroll across the handle does not lift the row. */
const HANDLE_DELAY_MS = 100;

export const PlaceRow = memo(function PlaceRow(props: PlaceRowProps) {
  const { place, index, placeCount, actions } = props;
  const { t } = useTranslation();
  const outcome = usePlaceOutcome(place);
  const drag = useReorderableDrag();
  const moves = listPlaceMoves(index, placeCount).filter(({ isPossible }) => isPossible);
  const outcomeTexts = outcome.isLoading
    ? [t('common.loading')]
    : [outcome.headline, outcome.detail];

  function startDrag() {
    playToggleHaptic();
    drag();
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    const move = moves.find(({ kind }) => kind === actionName);
    if (move) actions.movePlace(index, move.toIndex);
    if (actionName === 'delete') void actions.requestDeletion(place);
  }

  return (
    <SwipeToDelete
      onPressDelete={() => actions.requestDeletion(place)}
      onScrollEnabledChange={props.onScrollEnabledChange}
    >
      {(isRevealed) => (
        <Card style={styles.card}>
          <Touchable
            aria-label={[place.name, ...outcomeTexts].join(', ')}
            accessibilityActions={[
              ...moves.map(({ kind }) => ({ name: kind, label: t(`places.move.${kind}`) })),
              { name: 'delete', label: t('places.delete.action') },
            ]}
            style={styles.summary}
            onAccessibilityAction={handleAccessibilityAction}
            onPress={isRevealed ? undefined : () => openPlan(place.id)}
            onLongPress={moves.length > 0 ? startDrag : undefined}
          >
            <PlaceSummary name={place.name} outcome={outcome} />
          </Touchable>
          <View style={styles.controls}>
            <IconButton
              icon={Ellipsis}
              label={t('places.options', { name: place.name })}
              onPress={() => props.onPressOptions(place.id)}
            />
            {moves.length > 0 && (
              <Pressable
                aria-hidden
                tabIndex={-1}
                testID="drag-handle"
                delayLongPress={HANDLE_DELAY_MS}
                style={styles.handle}
                onLongPress={startDrag}
              >
                <Icon icon={GripVertical} color="textSecondary" />
              </Pressable>
            )}
          </View>
        </Card>
      )}
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  card: { minHeight: 96, flexDirection: 'row', padding: 0 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: 0,
    borderRadius: radius.card,
  },
  controls: { justifyContent: 'center', padding: spacing.xs },
  handle: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
