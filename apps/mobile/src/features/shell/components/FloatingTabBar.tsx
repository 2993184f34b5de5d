import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Luggage from 'lucide-react-native/icons/luggage';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useScreenLayout } from '../../../components/ui/useScreenLayout';
import { playSelectionHaptic } from '../../../platform/haptics';
import { useTheme } from '../../../theme/ThemeProvider';
import { radius, size, spacing } from '../../../theme/tokens';

const TABS = [
  { routeName: 'index', labelKey: 'common.tabs.home', icon: Sun },
  { routeName: 'forecast', labelKey: 'common.tabs.forecast', icon: CloudSun },
  { routeName: 'wind', labelKey: 'common.tabs.wind', icon: Wind },
  { routeName: 'trips', labelKey: 'common.tabs.trips', icon: Luggage },
  { routeName: 'settings', labelKey: 'common.tabs.settings', icon: Settings },
] as const;

export function FloatingTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors, floatingShadow } = useTheme();
  const { isShort, tabBarOffset, tabBarHeight, getSidePadding } = useScreenLayout();
  const sideOffset = getSidePadding(size.singleColumnMax);
  const activeRouteName = state.routes[state.index]?.name;

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { left: sideOffset, right: sideOffset, bottom: tabBarOffset, height: tabBarHeight },
        { backgroundColor: colors.card, borderColor: colors.border, boxShadow: floatingShadow },
      ]}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isActive = routeName === activeRouteName;
        const color = isActive ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isActive}
            style={[styles.tab, isShort && styles.inlineTab]}
            onPress={() => {
              playSelectionHaptic();
              navigation.navigate(routeName);
            }}
          >
            <Icon icon={icon} color={color} size={22} />
            <Text variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {t(labelKey)}
            </Text>
            {isActive && <View style={[styles.indicator, { backgroundColor: colors.primary }]} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.hero,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingBottom: spacing.xs,
    borderRadius: radius.card,
  },
  inlineTab: { flexDirection: 'row', gap: 6 },
  indicator: { position: 'absolute', bottom: 5, width: 18, height: 3, borderRadius: radius.pill },
});
