import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { useTheme } from '../../theme/ThemeProvider';
import { radius, size, spacing } from '../../theme/tokens';
import { TitleBar, type TitleBarProps } from './TitleBar';
import { useScreenLayout } from './useScreenLayout';

interface ScreenFrameProps extends TitleBarProps {
  /** Pinned below the content; it rides above the keyboard. */
  footer?: ReactNode;
  /** Keeps the content clear of the floating tab bar. */
  isTab?: boolean;
  /** Widens the content for `Columns`. */
  hasColumns?: boolean;
  /** False when the content is a list or a map that fills the screen and scrolls by itself. */
  isScrollable?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** The title bar, safe areas, scrolling and keyboard handling of an ordinary screen. */
export function ScreenFrame({
  footer,
  isTab = false,
  hasColumns = false,
  isScrollable = true,
  scrollRef,
  children,
  ...titleBarProps
}: ScreenFrameProps) {
  const { colors, floatingShadow } = useTheme();
  const { insets, isShort, tabBarClearance, getSidePadding } = useScreenLayout();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingHorizontal = getSidePadding(hasColumns ? size.twoColumnMax : size.singleColumnMax);
  const stackClearance = spacing.xxl + (footer ? 0 : insets.bottom);

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <View style={[styles.header, { paddingHorizontal, paddingTop: insets.top + spacing.md }]}>
        <TitleBar {...titleBarProps} />
      </View>
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={[
            styles.content,
            { paddingHorizontal, paddingBottom: isTab ? tabBarClearance : stackClearance },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {!!footer && (
        <KeyboardStickyView enabled={!isShort} offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              {
                paddingHorizontal,
                paddingBottom: insets.bottom + spacing.md,
                backgroundColor: colors.card,
                borderColor: colors.border,
                boxShadow: floatingShadow,
              },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingBottom: spacing.sm },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs },
  footer: {
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
  },
});
