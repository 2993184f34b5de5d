import type { LucideIcon } from 'lucide-react-native';

import type { ColorRole } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';

interface IconProps {
  icon: LucideIcon;
  color?: ColorRole;
  size?: number;
}

/** A decorative icon; the control or text beside it carries the label. */
export function Icon({ icon: Glyph, color = 'text', size = 20 }: IconProps) {
  const { colors } = useTheme();
  return (
    <Glyph
      aria-hidden
      color={colors[color]}
      size={size}
      strokeWidth={size < 18 ? 2.2 : 2}
      style={{ flexShrink: 0 }}
    />
  );
}
