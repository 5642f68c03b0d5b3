import type {Theme} from '@react-navigation/native';
import {colors, fonts} from '../theme';

export const navigationTheme: Theme = {
  dark: true,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.background,
    text: colors.foreground,
    border: colors.divider,
    notification: colors.criticalFill,
  },
  // Each weight is its own font family.
  fonts: {
    regular: {fontFamily: fonts.regular, fontWeight: 'normal'},
    medium: {fontFamily: fonts.medium, fontWeight: 'normal'},
    bold: {fontFamily: fonts.semibold, fontWeight: 'normal'},
    heavy: {fontFamily: fonts.bold, fontWeight: 'normal'},
  },
};
