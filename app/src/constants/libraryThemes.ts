import { DarkTheme, type Theme } from '@react-navigation/native';
import { DefaultTheme, type MD3Theme } from 'react-native-paper';
import { palette } from './theme';

// Paper's Babel plugin cannot resolve MD3DarkTheme, which would bundle every component.
export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  dark: true,
  colors: {
    ...DefaultTheme.colors,
    primary: palette.accent,
    onPrimary: palette.text,
    background: palette.ground,
    surface: palette.ground,
    onSurface: palette.text,
    onSurfaceVariant: palette.secondary,
    surfaceDisabled: palette.fill,
    onSurfaceDisabled: palette.muted,
    inverseSurface: palette.raised,
    inverseOnSurface: palette.text,
    inversePrimary: palette.text,
    backdrop: palette.scrim,
    elevation: {
      level0: 'transparent',
      level1: palette.sheet,
      level2: palette.card,
      level3: palette.card,
      level4: palette.raised,
      level5: palette.raised,
    },
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: palette.accentText,
    background: palette.ground,
    card: palette.ground,
    border: palette.fill,
  },
};
