import type { ComponentProps } from 'react';
import { Text } from '../../components/Text';

const LINE_HEIGHT_RATIO = 1.3;

/** Widgets have fixed font sizes, so their previews ignore the system text size too. */
export function WidgetText({
  fontSize,
  style,
  ...textProps
}: ComponentProps<typeof Text> & { fontSize: number }) {
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  return (
    <Text maxFontSizeMultiplier={1} style={[{ fontSize, lineHeight }, style]} {...textProps} />
  );
}
