import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';
import { ScaleToFit } from '../../components/ScaleToFit';
import type { WidgetContent } from './use-widget-content';
import { WidgetBar } from './WidgetBar';
import { WidgetText } from './WidgetText';

// These mirror src/widgets/ios/HomeWidget.tsx, which only the widget extension can render.

/** Longer text is a status such as "No margin used", which the widget scales down. */
const MAX_DISTANCE_TEXT_LENGTH = 7;

/** A stale figure loses its emphasis, unless it is a warning. */
function getFigureTone(tone: Tone, { age }: WidgetContent): Tone {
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

function AgeText({ content: { age }, captionSize }: PartProps) {
  return (
    <WidgetText fontSize={captionSize} tone={age.isStale ? 'warning' : 'muted'}>
      {age.text}
    </WidgetText>
  );
}

export function SmallLayout({ content }: { content: WidgetContent }) {
  const { risk } = content;
  return (
    <>
      <FundsFigure content={content} captionSize={11} figureSize={24} />
      <View>
        <WidgetBar segments={risk.barSegments} />
        <WidgetText fontSize={11} tone={getFigureTone(risk.tone, content)} weight="medium">
          {risk.accountText}
        </WidgetText>
        {risk.closestName !== '' && (
          <>
            <WidgetText fontSize={11} tone="muted" numberOfLines={1} ellipsizeMode="middle">
              {`${risk.closestName}:`}
            </WidgetText>
            <WidgetText fontSize={11} tone="muted">
              {risk.closestText}
            </WidgetText>
          </>
        )}
        <AgeText content={content} captionSize={11} />
      </View>
    </>
  );
}

export function MediumLayout({ content }: { content: WidgetContent }) {
  const { risk } = content;
  const hasClosestPosition = risk.closestName !== '';
  const closestStyle = {
    fontSize: 13,
    weight: 'medium',
    tone: getFigureTone('text', content),
  } as const;
  return (
    <>
      <View style={styles.line}>
        <View style={styles.funds}>
          <FundsFigure content={content} captionSize={12} figureSize={28} />
        </View>
        <View style={styles.distance}>
          <WidgetText fontSize={12} tone="muted" align="right">
            {risk.distanceLabel}
          </WidgetText>
          <WidgetText
            fontSize={risk.distanceText.length > MAX_DISTANCE_TEXT_LENGTH ? 20 : 28}
            tone={getFigureTone(risk.tone, content)}
            weight="medium"
            align="right"
          >
            {risk.distanceText}
          </WidgetText>
        </View>
      </View>
      <WidgetBar segments={risk.barSegments} />
      <View>
        <View style={[styles.line, styles.footer]}>
          <WidgetText fontSize={12} tone="muted">
            {hasClosestPosition && 'Closest position'}
          </WidgetText>
          <AgeText content={content} captionSize={12} />
        </View>
        {hasClosestPosition && (
          <View style={styles.closest}>
            <WidgetText
              {...closestStyle}
              numberOfLines={1}
              ellipsizeMode="middle"
              style={styles.closestName}
            >
              {risk.closestName}
            </WidgetText>
            <WidgetText {...closestStyle}>{`: ${risk.closestText}`}</WidgetText>
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', columnGap: spacing.sm },
  funds: { flex: 1 },
  distance: { maxWidth: '60%' },
  footer: { flexWrap: 'wrap', justifyContent: 'space-between' },
  closest: { flexDirection: 'row' },
  closestName: { flexShrink: 1 },
});
