import { StyleSheet, View } from 'react-native';

import { applyOpacity } from '../../../theme/colors';
import { useTheme } from '../../../theme/ThemeProvider';
import { radius } from '../../../theme/tokens';

export function BeachMarker() {
  const { colors } = useTheme();
  return (
    <View style={[styles.halo, { backgroundColor: applyOpacity(colors.primary, 0.22) }]}>
      <View style={[styles.dot, { backgroundColor: colors.primary, borderColor: colors.card }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { padding: 10, borderRadius: radius.pill },
  dot: { width: 20, height: 20, borderWidth: 3, borderRadius: radius.pill },
});
