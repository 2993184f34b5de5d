import { LinearGradient } from 'expo-linear-gradient';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { useScreenLayout } from '../../../components/ui/useScreenLayout';
import { applyOpacity } from '../../../theme/colors';
import { useTheme } from '../../../theme/ThemeProvider';
import { size, spacing } from '../../../theme/tokens';

/** "Save as my place", floating where the tabs have their bar. */
export function SaveBar({ onPressSave }: { onPressSave: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { tabBarOffset, getSidePadding } = useScreenLayout();
  const paddingHorizontal = getSidePadding(size.singleColumnMax);
  return (
    <View style={[styles.bar, { paddingHorizontal, paddingBottom: tabBarOffset }]}>
      <LinearGradient
        colors={[applyOpacity(colors.background, 0), colors.background]}
        locations={[0, 0.4]}
        style={[StyleSheet.absoluteFill, styles.fade]}
      />
      <Button icon={MapPinPlus} label={t('sharing.save')} onPress={onPressSave} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', right: 0, bottom: 0, left: 0, paddingTop: spacing.xxl },
  fade: { pointerEvents: 'none' },
});
