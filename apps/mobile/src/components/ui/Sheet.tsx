import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../theme/ThemeProvider';
import { radius, size, spacing } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { OpenSheetEffects } from './OpenSheetEffects';
import { Text } from './Text';

interface SheetProps {
  isOpen: boolean;
  title: string;
  /** False when the content has drags of its own, as a wheel or slider does. */
  isContentDraggable?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** By default the library labels each of its parts in English, and presents some as sliders. */
const NO_ACCESSIBILITY = { accessible: false, accessibilityLabel: null, accessibilityRole: null };

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.background }]} />;
}

function SheetHandle() {
  const { colors } = useTheme();
  return (
    <View style={styles.handle}>
      <View style={[styles.handleIndicator, { backgroundColor: colors.outline }]} />
    </View>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      {...NO_ACCESSIBILITY}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      style={[props.style, { backgroundColor: colors.scrim }]}
    />
  );
}

/**
 * A modal bottom sheet that fits its content. The content renders in a portal at the root, so it
 * sees the app-wide providers but not the calling screen's contexts.
 */
export function Sheet({ isOpen, title, isContentDraggable = true, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <>
      {isOpen && <OpenSheetEffects onClose={onClose} />}
      <BottomSheetModal
        ref={modalRef}
        {...NO_ACCESSIBILITY}
        topInset={insets.top + spacing.lg}
        enableContentPanningGesture={isContentDraggable}
        keyboardBlurBehavior="restore"
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        style={{ marginHorizontal: Math.max(0, (width - size.singleColumnMax) / 2) }}
        onDismiss={handleDismiss}
      >
        <BottomSheetScrollView
          onAccessibilityEscape={onClose}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </BottomSheetScrollView>
      </BottomSheetModal>
    </>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: radius.hero, pointerEvents: 'none' },
  handle: { alignItems: 'center', padding: 10 },
  handleIndicator: { width: 40, height: 4, borderRadius: radius.pill },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1, paddingLeft: spacing.xs },
});
