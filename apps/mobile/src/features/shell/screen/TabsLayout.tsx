import { Tabs } from 'expo-router/js-tabs';

import { useTheme } from '../../../theme/ThemeProvider';
import { FloatingTabBar } from '../components/FloatingTabBar';

export function TabsLayout() {
  const { colors } = useTheme();
  return (
    <Tabs
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
    />
  );
}
