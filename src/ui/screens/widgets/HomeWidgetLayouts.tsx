import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/layout';
import { AgeText, ClosestName, FigurePair, getFigureTone, NarrowLayout } from './HomeWidgetParts';
import type { WidgetContent } from './use-widget-content';
import { WidgetBar } from './WidgetBar';
import { WidgetText } from './WidgetText';

// These mirror src/widgets/ios/HomeWidget.tsx and src/widgets/android/HomeView.tsx, which only the
// platforms' widget hosts can render.

interface LayoutProps {
  content: WidgetContent;
}

export function IosSmallLayout({ content }: LayoutProps) {
  return <NarrowLayout content={content} captionSize={11} figureSize={24} />;
}

export function AndroidNarrowLayout({ content }: LayoutProps) {
  return <NarrowLayout content={content} captionSize={12} figureSize={26} />;
}

export function IosMediumLayout({ content }: LayoutProps) {
  const { risk } = content;
  const hasClosestPosition = risk.closestName !== '';
  const closestStyle = {
    fontSize: 13,
    weight: 'medium',
    tone: getFigureTone('text', content),
  } as const;
  return (
    <>
      <FigurePair content={content} figureSize={28} />
      <WidgetBar segments={risk.barSegments} />
      <View>
        <View style={styles.footer}>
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

export function AndroidWideLayout({ content }: LayoutProps) {
  const { risk } = content;
  const hasClosestPosition = risk.closestName !== '';
  return (
    <>
      <FigurePair content={content} figureSize={26} />
      <WidgetBar segments={risk.barSegments} />
      <View>
        {hasClosestPosition && <ClosestName content={content} captionSize={12} />}
        <View style={styles.footer}>
          <WidgetText fontSize={14} weight="medium" tone={getFigureTone('text', content)}>
            {hasClosestPosition && risk.closestText}
          </WidgetText>
          <AgeText content={content} captionSize={12} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  closest: { flexDirection: 'row' },
  closestName: { flexShrink: 1 },
});
