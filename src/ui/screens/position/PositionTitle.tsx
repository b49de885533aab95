import { useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/Text';

/** The width of the header's buttons on both sides. */
const BUTTONS_WIDTH = 128;
/** A native header has a fixed height, which two lines fill at this text size. */
const MAX_FONT_SCALE = 1.15;

export function PositionTitle({ name, deal }: { name: string; deal: string }) {
  const { width } = useWindowDimensions();
  const lineProps = {
    align: 'center',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;
  return (
    <View
      accessible
      role="heading"
      aria-label={`${name}, ${deal}`}
      style={{ maxWidth: width - BUTTONS_WIDTH }}
    >
      <Text weight="semibold" {...lineProps}>
        {name}
      </Text>
      {/* It shrinks to fit, because an ellipsis would cut the opening price. */}
      <Text variant="caption" tone="muted" adjustsFontSizeToFit {...lineProps}>
        {deal}
      </Text>
    </View>
  );
}
