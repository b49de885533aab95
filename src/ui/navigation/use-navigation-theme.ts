import type { Theme } from '@react-navigation/native';
import { useColorScheme } from 'react-native';
import { fontFamilies } from '../../theme/typography';
import { useColors } from '../../theme/use-colors';

const createFont = (fontFamily: string) => ({ fontFamily, fontWeight: 'normal' }) as const;

const FONTS = {
  regular: createFont(fontFamilies.regular),
  medium: createFont(fontFamilies.medium),
  bold: createFont(fontFamilies.semibold),
  heavy: createFont(fontFamilies.semibold),
};

export function useNavigationTheme(): Theme {
  const colors = useColors();
  return {
    dark: useColorScheme() === 'dark',
    fonts: FONTS,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.line,
      notification: colors.loss,
    },
  };
}
