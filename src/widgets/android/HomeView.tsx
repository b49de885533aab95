import type { ReactNode } from 'react';
import { FlexWidget, type WidgetInfo } from 'react-native-android-widget';
import type { Timestamp } from '../../domain/time';
import { getWidgetAge, type WidgetSnapshot } from '../../domain/widget-snapshot';
import type { Colors } from '../../theme/colors';
import { DistanceBar } from './DistanceBar';
import { TextLine } from './TextLine';

const PADDING_DP = 14;
const WIDE_LAYOUT_MIN_WIDTH_DP = 270;
/** A shorter widget omits the bar and the closest position, so that its age stays visible. */
const FULL_LAYOUT_MIN_HEIGHT_DP = 165;
const FULL_WIDE_LAYOUT_MIN_HEIGHT_DP = 135;

const COLUMN_STYLE = { flex: 1, width: 0 } as const;

// The library calls components as plain functions: hooks, fragments and a null result all throw.

function Card(props: { colors: Colors; spokenText: string; children: ReactNode }) {
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={props.spokenText}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        paddingHorizontal: PADDING_DP,
        paddingVertical: 12,
        borderRadius: 24,
        backgroundColor: props.colors.surface,
      }}
    >
      {props.children}
    </FlexWidget>
  );
}

function MessageCard({ title, hint, colors }: { title: string; hint: string; colors: Colors }) {
  return (
    <Card colors={colors} spokenText={`${title}. ${hint}`}>
      <TextLine text={title} color={colors.text} fontSize={15} isEmphasised />
      <TextLine text={hint} color={colors.muted} />
    </Card>
  );
}

interface HomeViewProps {
  /** Null until the app has figures to write. */
  snapshot: WidgetSnapshot | null;
  now: Timestamp;
  size: Pick<WidgetInfo, 'width' | 'height'>;
  colors: Colors;
}

export function HomeView({ snapshot, now, size, colors }: HomeViewProps) {
  if (!snapshot)
    return <MessageCard title="Position Tracker" hint="Open the app" colors={colors} />;
  if (!snapshot.isConnected) {
    return <MessageCard title="Not connected" hint="Tap to connect to IG" colors={colors} />;
  }

  const { funds, risk } = snapshot;
  const age = getWidgetAge(snapshot, now);
  const isWide = size.width >= WIDE_LAYOUT_MIN_WIDTH_DP;
  const isFullHeight =
    size.height >= (isWide ? FULL_WIDE_LAYOUT_MIN_HEIGHT_DP : FULL_LAYOUT_MIN_HEIGHT_DP);
  const hasClosestPosition = isFullHeight && risk.closestName !== '';
  // A stale figure loses its emphasis, unless it is a warning.
  const fundsColor = age.isStale && funds.tone === 'accent' ? colors.muted : colors[funds.tone];
  const riskColor = age.isStale && risk.tone === 'text' ? colors.muted : colors[risk.tone];
  const footerCellStyle = isWide ? COLUMN_STYLE : ({ width: 'match_parent' } as const);
  const spokenText = `${funds.label} ${funds.amountText}. ${risk.spokenText} ${age.text}`;

  return (
    <Card colors={colors} spokenText={spokenText}>
      <FlexWidget style={{ flexDirection: 'row', width: 'match_parent' }}>
        <FlexWidget style={COLUMN_STYLE}>
          <TextLine text={funds.label} color={colors.muted} />
          <TextLine text={funds.amountText} color={fundsColor} fontSize={26} isEmphasised />
        </FlexWidget>
        {isWide && (
          <FlexWidget style={{ ...COLUMN_STYLE, marginLeft: 8 }}>
            <TextLine text={risk.distanceLabel} color={colors.muted} textAlign="right" />
            <TextLine
              text={risk.distanceText}
              color={riskColor}
              fontSize={26}
              textAlign="right"
              isEmphasised
            />
          </FlexWidget>
        )}
      </FlexWidget>
      <FlexWidget style={{ flex: 1, height: 0 }} />
      {isFullHeight && risk.barSegments.length > 0 && (
        <DistanceBar
          segments={risk.barSegments}
          widthDp={size.width - 2 * PADDING_DP}
          colors={colors}
        />
      )}
      {isWide && <FlexWidget style={{ flex: 1, height: 0 }} />}
      {!isWide && <TextLine text={risk.accountText} color={riskColor} isEmphasised />}
      {hasClosestPosition && (
        <TextLine text={`${risk.closestName}:`} color={colors.muted} isTruncated />
      )}
      <FlexWidget
        style={{
          flexDirection: isWide ? 'row' : 'column',
          alignItems: 'flex-end',
          width: 'match_parent',
        }}
      >
        {hasClosestPosition && (
          <FlexWidget style={footerCellStyle}>
            <TextLine
              text={risk.closestText}
              color={isWide && !age.isStale ? colors.text : colors.muted}
              fontSize={isWide ? 14 : 12}
              isEmphasised={isWide}
            />
          </FlexWidget>
        )}
        <FlexWidget style={footerCellStyle}>
          <TextLine
            text={age.text}
            color={age.isStale ? colors.warning : colors.muted}
            textAlign={isWide ? 'right' : 'left'}
          />
        </FlexWidget>
      </FlexWidget>
    </Card>
  );
}
