import { DefaultTheme } from '@react-navigation/native';
import { MD3LightTheme, configureFonts } from 'react-native-paper';
import { colors, toneColors } from './tokens';

export const paperTheme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    primaryContainer: colors.accentFill,
    onPrimaryContainer: colors.accent,
    secondaryContainer: colors.accentFill,
    onSecondaryContainer: colors.accent,
    background: colors.surface,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.fill,
    onSurfaceVariant: colors.textMuted,
    outline: colors.outline,
    outlineVariant: colors.hairline,
    error: toneColors.danger.text,
    backdrop: colors.backdrop,
    elevation: {
      ...MD3LightTheme.colors.elevation,
      level2: colors.surface,
      level3: colors.surface,
    },
  },
};

export const navigationTheme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    background: colors.page,
    card: colors.surface,
    text: colors.text,
    border: colors.hairline,
  },
};
