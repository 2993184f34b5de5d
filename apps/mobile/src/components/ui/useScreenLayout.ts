import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, spacing } from '../../theme/tokens';

/** Window measurements that every screen shares, with the safe area applied. */
export function useScreenLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const minSidePadding = Math.max(insets.left, insets.right) + spacing.lg;
  const tabBarOffset = Math.max(insets.bottom - spacing.sm, spacing.lg);
  const isShort = height < 500;
  const tabBarHeight = isShort ? size.touchTarget + spacing.sm : size.tabBar;
  return {
    width,
    height,
    insets,
    isNarrow: width < 360,
    isWide: width >= size.wideLayout,
    /** True for a phone in landscape. */
    isShort,
    hasLargeText: fontScale > 1.3,
    tabBarOffset,
    tabBarHeight,
    /** Bottom padding that keeps content clear of the floating tab bar. */
    tabBarClearance: tabBarOffset + tabBarHeight + spacing.lg,
    /** Horizontal padding that centres content of at most `maxWidth`. */
    getSidePadding: (maxWidth: number) => Math.max(minSidePadding, (width - maxWidth) / 2),
  };
}
