import { DarkTheme } from 'expo-router';
import { palette } from '@/constants/theme';

export const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: palette.action,
    background: palette.page,
    card: palette.page,
    border: palette.line,
  },
};

/** Every screen draws its own header. */
export const STACK_OPTIONS = { headerShown: false };
