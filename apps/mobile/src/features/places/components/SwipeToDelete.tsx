import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';

import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useTheme } from '../../../theme/ThemeProvider';
import { radius, spacing } from '../../../theme/tokens';

interface SwipeToDeleteProps {
  /** The row closes when the promise settles, that is, after the confirmation. */
  onPressDelete: () => Promise<void>;
  onScrollEnabledChange: (isEnabled: boolean) => void;
  /** While `isRevealed`, a tap closes the row and must not act on it. */
  children: (isRevealed: boolean) => ReactNode;
}

const BUTTON_WIDTH = 88;
const OPEN_OFFSET = -(BUTTON_WIDTH + spacing.sm);
/** Horizontal travel from which a touch is a swipe and no longer a tap or a drag. */
export const SWIPE_THRESHOLD = 12;

export function SwipeToDelete({
  onPressDelete,
  onScrollEnabledChange,
  children,
}: SwipeToDeleteProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const rowRef = useRef<SwipeRow<unknown>>(null);
  const [isRevealed, setIsRevealed] = useState(false);
  const closeRow = () => rowRef.current?.closeRow();

  return (
    <SwipeRow
      ref={rowRef}
      disableRightSwipe
      disableHiddenLayoutCalculation
      closeOnRowPress={false}
      rightOpenValue={OPEN_OFFSET}
      directionalDistanceChangeThreshold={SWIPE_THRESHOLD}
      setScrollEnabled={onScrollEnabledChange}
      swipeGestureBegan={() => setIsRevealed(true)}
      onRowOpen={() => setIsRevealed(true)}
      onRowDidClose={() => setIsRevealed(false)}
      style={styles.row}
    >
      <View style={styles.underlay}>
        {isRevealed && (
          <Touchable
            style={[styles.button, { backgroundColor: colors.errorContainer }]}
            onPress={() => void onPressDelete().then(closeRow)}
          >
            <Icon icon={Trash} color="error" />
            <Text variant="label" color="error" maxFontSizeMultiplier={1.2}>
              {t('common.delete')}
            </Text>
          </Touchable>
        )}
      </View>
      <View>
        {children(isRevealed)}
        {isRevealed && (
          <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={closeRow} />
        )}
      </View>
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: spacing.md },
  underlay: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  button: {
    width: BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.card,
  },
});
