import { DarkTheme, type Theme } from '@react-navigation/native';
import { MD3DarkTheme, type MD3Theme } from 'react-native-paper';
import { palette } from './theme';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  colors: {
    ...MD3DarkTheme.colors,
    primary: palette.accent,
    onPrimary: palette.text,
    background: palette.ground,
    surface: palette.ground,
    onSurface: palette.text,
    onSurfaceVariant: palette.secondary,
    inverseSurface: palette.raised,
    inverseOnSurface: palette.text,
    inversePrimary: palette.text,
    backdrop: palette.scrim,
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
