import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { useScreenLayout } from '../../../components/ui/useScreenLayout';
import { useTheme } from '../../../theme/ThemeProvider';

const COVER_FADE_DISTANCE = 24;

/** Lets the scene run under the status bar, and covers the bar once the content scrolls. */
export function HomeScrollView({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const { insets, tabBarClearance } = useScreenLayout();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const coverStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [0, COVER_FADE_DISTANCE], [0, 1], 'clamp'),
  }));
  return (
    <>
      <Animated.ScrollView
        onScroll={handleScroll}
        bounces={false}
        contentContainerStyle={{ paddingBottom: tabBarClearance }}
      >
        {children}
      </Animated.ScrollView>
      <Animated.View
        style={[
          styles.cover,
          { height: insets.top, backgroundColor: colors.background },
          coverStyle,
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none' },
});
