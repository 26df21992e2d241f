import { DefaultTheme } from '@react-navigation/native';
import { DefaultTheme as PaperDefaultTheme, configureFonts } from 'react-native-paper';
import { colors, toneColors } from './tokens';

export const paperTheme = {
  ...PaperDefaultTheme,
  fonts: configureFonts({ config: { letterSpacing: 0 } }),
  colors: {
    ...PaperDefaultTheme.colors,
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
      ...PaperDefaultTheme.colors.elevation,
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
