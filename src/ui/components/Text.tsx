import { memo } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { Tone } from '../../theme/colors';
import {
  fontFamilies,
  getMaxFontScale,
  typography,
  type FontWeight,
  type TextVariant,
} from '../../theme/typography';
import { useColors } from '../../theme/use-colors';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** `onAccent` is for text on `accent`, and `background` for text on `text`. */
  tone?: Tone | 'onAccent' | 'background';
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Gives digits equal widths, so that figures line up in a column. */
  isTabular?: boolean;
}

const HEADING_VARIANTS: readonly TextVariant[] = ['display', 'title', 'heading'];

export const Text = memo(function Text({
  variant = 'body',
  tone = 'text',
  weight,
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        styles.text,
        typography[variant],
        { color: colors[tone], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
});

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  tabular: { fontVariant: ['tabular-nums'] },
});
