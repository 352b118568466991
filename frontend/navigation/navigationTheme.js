import { DefaultTheme } from '@react-navigation/native';

import { colors, fonts } from '../theme';

// Each Inter weight is a font family of its own, so fontWeight stays normal.
const buildFont = (fontFamily) => ({ fontFamily, fontWeight: 'normal' });

export const navigationTheme = {
  ...DefaultTheme,
  colors: {
    primary: colors.text,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.cardBorder,
    notification: colors.danger,
  },
  fonts: {
    regular: buildFont(fonts.regular),
    medium: buildFont(fonts.semiBold),
    bold: buildFont(fonts.bold),
    heavy: buildFont(fonts.extraBold),
  },
};
