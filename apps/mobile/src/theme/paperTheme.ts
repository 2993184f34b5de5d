import { configureFonts, type MD3Theme } from 'react-native-paper';

import { applyOpacity, type ThemeColors } from './colors';
import { fontFamily } from './tokens';

const fonts = configureFonts({ config: { fontFamily: fontFamily.medium, letterSpacing: 0 } });

/**
 * Maps the app's colour roles onto all of Paper's. It extends neither built-in theme: Paper's Babel
 * plugin cannot rewrite their import, which then bundles every component.
 */
export function createPaperTheme(colors: ThemeColors, isNight: boolean): MD3Theme {
  return {
    version: 3,
    isV3: true,
    dark: isNight,
    roundness: 4,
    animation: { scale: 1 },
    fonts,
    colors: {
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      tertiary: colors.warning,
      onTertiary: colors.card,
      tertiaryContainer: colors.warningContainer,
      onTertiaryContainer: colors.warning,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.neutralContainer,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: applyOpacity(colors.text, 0.12),
      onSurfaceDisabled: applyOpacity(colors.text, 0.38),
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.error,
      onError: colors.card,
      errorContainer: colors.errorContainer,
      onErrorContainer: colors.error,
      inverseSurface: colors.inverseSurface,
      inverseOnSurface: colors.inverseText,
      inversePrimary: colors.inversePrimary,
      shadow: colors.scrim,
      scrim: colors.scrim,
      backdrop: colors.shadowStrong,
      elevation: {
        level0: 'transparent',
        level1: colors.card,
        level2: colors.card,
        level3: colors.card,
        level4: colors.card,
        level5: colors.card,
      },
    },
  };
}
