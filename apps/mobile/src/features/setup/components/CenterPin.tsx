import Parasol from 'lucide-react-native/icons/parasol';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { useTheme } from '../../../theme/ThemeProvider';
import { radius } from '../../../theme/tokens';

const HEAD_SIZE = 46;
const STEM_HEIGHT = 14;
const TIP_SIZE = 10;

/** A pin whose tip marks the centre of its parent. */
export function CenterPin() {
  const { colors, floatingShadow } = useTheme();
  const fill = { backgroundColor: colors.primary, borderColor: colors.card };
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.pin}>
        <View style={[styles.head, fill, { boxShadow: floatingShadow }]}>
          <Icon icon={Parasol} color="onPrimary" />
        </View>
        <View style={[styles.stem, fill]} />
        <View style={[styles.tip, fill]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  pin: { alignItems: 'center', marginBottom: HEAD_SIZE + STEM_HEIGHT },
  head: {
    width: HEAD_SIZE,
    height: HEAD_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radius.pill,
  },
  stem: { width: 3, height: STEM_HEIGHT },
  tip: { width: TIP_SIZE, height: TIP_SIZE, borderWidth: 2, borderRadius: radius.pill },
});
