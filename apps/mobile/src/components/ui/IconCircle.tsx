import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { toneRoles, type Tone } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { radius } from '../../theme/tokens';
import { Icon } from './Icon';

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'positive', size = 38 }: IconCircleProps) {
  const { colors } = useTheme();
  const { foreground, container } = toneRoles[tone];
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[container] }]}
    >
      <Icon icon={icon} color={foreground} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
