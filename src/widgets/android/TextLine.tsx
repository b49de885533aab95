import { TextWidget, type HexColor } from 'react-native-android-widget';

const LINE_HEIGHT_RATIO = 1.35;

interface TextLineProps {
  text: string;
  color: HexColor;
  fontSize?: number;
  isEmphasised?: boolean;
  textAlign?: 'left' | 'right';
  /** For names. Any other text shrinks to fit, so that no digit is cut off. */
  isTruncated?: boolean;
}

export function TextLine({
  text,
  color,
  fontSize = 12,
  isEmphasised = false,
  textAlign = 'left',
  isTruncated = false,
}: TextLineProps) {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate={isTruncated ? 'MIDDLE' : undefined}
      // The widget is a bitmap of fixed size, so larger text would push the last lines out of it.
      allowFontScaling={false}
      style={{
        color,
        fontSize,
        textAlign,
        fontWeight: isEmphasised ? '500' : '400',
        // Android shrinks text only in a view of definite size.
        adjustsFontSizeToFit: !isTruncated,
        width: 'match_parent',
        height: Math.ceil(fontSize * LINE_HEIGHT_RATIO),
      }}
    />
  );
}
