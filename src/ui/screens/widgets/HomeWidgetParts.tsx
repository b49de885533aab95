import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';
import { ScaleToFit } from '../../components/ScaleToFit';
import type { WidgetContent } from './use-widget-content';
import { WidgetBar } from './WidgetBar';
import { WidgetText } from './WidgetText';

/** Longer text is a status such as "No margin used", which the widget scales down. */
const MAX_DISTANCE_TEXT_LENGTH = 7;
const STATUS_FONT_SIZE = 20;

/** A stale figure loses its emphasis, unless it is a warning. */
export function getFigureTone(tone: Tone, { age }: WidgetContent): Tone {
  return age.isStale && (tone === 'accent' || tone === 'text') ? 'muted' : tone;
}

interface PartProps {
  content: WidgetContent;
  captionSize: number;
}

function FundsFigure({ content, captionSize, figureSize }: PartProps & { figureSize: number }) {
  const { label, amountText, tone } = content.funds;
  return (
    <View>
      <WidgetText fontSize={captionSize} tone="muted">
        {label}
      </WidgetText>
      <ScaleToFit>
        <WidgetText fontSize={figureSize} tone={getFigureTone(tone, content)} weight="medium">
          {amountText}
        </WidgetText>
      </ScaleToFit>
    </View>
  );
}

export function AgeText({ content: { age }, captionSize }: PartProps) {
  return (
    <WidgetText fontSize={captionSize} tone={age.isStale ? 'warning' : 'muted'}>
      {age.text}
    </WidgetText>
  );
}

/** The top line of a wide widget: free to trade, and the account's distance. */
export function FigurePair({
  content,
  figureSize,
}: {
  content: WidgetContent;
  figureSize: number;
}) {
  const { distanceLabel, distanceText, tone } = content.risk;
  return (
    <View style={styles.pair}>
      <View style={styles.funds}>
        <FundsFigure content={content} captionSize={12} figureSize={figureSize} />
      </View>
      <View style={styles.distance}>
        <WidgetText fontSize={12} tone="muted" align="right">
          {distanceLabel}
        </WidgetText>
        <WidgetText
          fontSize={distanceText.length > MAX_DISTANCE_TEXT_LENGTH ? STATUS_FONT_SIZE : figureSize}
          tone={getFigureTone(tone, content)}
          weight="medium"
          align="right"
        >
          {distanceText}
        </WidgetText>
      </View>
    </View>
  );
}

export function ClosestName({ content: { risk }, captionSize }: PartProps) {
  return (
    <WidgetText fontSize={captionSize} tone="muted" numberOfLines={1} ellipsizeMode="middle">
      {`${risk.closestName}:`}
    </WidgetText>
  );
}

/** The narrow widget, which differs between the platforms only in its font sizes. */
export function NarrowLayout({
  content,
  captionSize,
  figureSize,
}: PartProps & { figureSize: number }) {
  const { risk } = content;
  return (
    <>
      <FundsFigure content={content} captionSize={captionSize} figureSize={figureSize} />
      <View>
        <WidgetBar segments={risk.barSegments} />
        <WidgetText fontSize={captionSize} tone={getFigureTone(risk.tone, content)} weight="medium">
          {risk.accountText}
        </WidgetText>
        {risk.closestName !== '' && (
          <>
            <ClosestName content={content} captionSize={captionSize} />
            <WidgetText fontSize={captionSize} tone="muted">
              {risk.closestText}
            </WidgetText>
          </>
        )}
        <AgeText content={content} captionSize={captionSize} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', columnGap: spacing.sm },
  funds: { flex: 1 },
  distance: { maxWidth: '60%' },
});
