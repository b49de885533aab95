import { FlexWidget } from 'react-native-android-widget';
import type { DistanceBarSegment } from '../../domain/distance-scale';
import type { Colors } from '../../theme/colors';

const TICK_WIDTH_DP = 3;
const GAP_DP = 2;
const MAX_SEGMENT_COUNT = 3;
const ZONE_COLORS = {
  beforeMarginCall: 'neutral',
  marginCall: 'warningFill',
  closeOut: 'loss',
} as const;

interface DistanceBarProps {
  segments: DistanceBarSegment[];
  widthDp: number;
  colors: Colors;
}

export function DistanceBar({ segments, widthDp, colors }: DistanceBarProps) {
  const scaleWidthDp = widthDp - TICK_WIDTH_DP - MAX_SEGMENT_COUNT * GAP_DP;
  return (
    <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', marginVertical: 3 }}>
      <FlexWidget
        style={{ width: TICK_WIDTH_DP, height: 12, borderRadius: 2, backgroundColor: colors.text }}
      />
      {segments.map(({ zone, lengthFraction }) => (
        <FlexWidget
          key={zone}
          style={{
            width: Math.floor(lengthFraction * scaleWidthDp),
            height: 5,
            marginLeft: GAP_DP,
            borderRadius: 3,
            backgroundColor: colors[ZONE_COLORS[zone]],
          }}
        />
      ))}
    </FlexWidget>
  );
}
