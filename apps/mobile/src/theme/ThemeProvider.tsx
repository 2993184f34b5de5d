import { createContext, use, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';

import { dayColors, nightColors, type ThemeColors } from './colors';
import { createPaperTheme } from './paperTheme';

function createTheme(colors: ThemeColors, isNight: boolean) {
  return {
    colors,
    isNight,
    cardShadow: `0 6px 18px ${colors.shadow}`,
    floatingShadow: `0 6px 24px ${colors.shadowStrong}`,
    paper: createPaperTheme(colors, isNight),
  };
}

const dayTheme = createTheme(dayColors, false);
const nightTheme = createTheme(nightColors, true);
const ThemeContext = createContext(dayTheme);

export function ThemeProvider({ isNight, children }: { isNight: boolean; children: ReactNode }) {
  const theme = isNight ? nightTheme : dayTheme;
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={theme.paper}>{children}</PaperProvider>
    </ThemeContext>
  );
}

export function useTheme() {
  return use(ThemeContext);
}
