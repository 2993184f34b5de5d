import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '../../../theme/ThemeProvider';
import { durationMs, radius } from '../../../theme/tokens';

const DOT_SIZE = 7;
const ACTIVE_DOT_WIDTH = 24;

function Dot({ isActive }: { isActive: boolean }) {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => ({
    width: withTiming(isActive ? ACTIVE_DOT_WIDTH : DOT_SIZE, { duration: durationMs.medium }),
  }));
  const backgroundColor = isActive ? colors.primary : colors.outline;
  return <Animated.View style={[styles.dot, { backgroundColor }, animatedStyle]} />;
}

export function PageDots({ pageIndex, pageCount }: { pageIndex: number; pageCount: number }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('welcome.progress', { step: pageIndex + 1, total: pageCount })}
      style={styles.dots}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <Dot key={index} isActive={index === pageIndex} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: 6 },
  dot: { height: DOT_SIZE, borderRadius: radius.pill },
});
