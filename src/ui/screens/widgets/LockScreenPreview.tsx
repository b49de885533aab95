import { StyleSheet, View } from 'react-native';
import { formatTime } from '../../../format/dates';
import { selectCurrentMinute } from '../../../state/app-state';
import { darkColors, lightColors } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/layout';
import { useAppState } from '../../hooks/use-app';
import { LockScreenGauge } from './LockScreenGauge';
import type { WidgetContent } from './use-widget-content';
import { WidgetText } from './WidgetText';

// This mirrors src/widgets/ios/LockScreenWidget.tsx, which only the widget extension can render.

type LockScreenContent = Omit<WidgetContent, 'funds'>;

function formatInlineText({ risk, age }: LockScreenContent): string {
  const parts = age.isStale ? [age.inlineText, risk.inlineText] : [risk.inlineText, age.inlineText];
  return parts.join(' · ');
}

function RectangularLayout({ risk, age }: LockScreenContent) {
  return (
    <View style={styles.rectangular}>
      <WidgetText fontSize={13} weight="semibold" style={styles.text}>
        {risk.accountText}
      </WidgetText>
      {risk.closestName !== '' && (
        <>
          <WidgetText fontSize={12} numberOfLines={1} ellipsizeMode="middle" style={styles.text}>
            {`${risk.closestName}:`}
          </WidgetText>
          <WidgetText fontSize={12} style={styles.text}>
            {risk.closestText}
          </WidgetText>
        </>
      )}
      <WidgetText fontSize={11} style={age.isStale ? styles.text : styles.secondaryText}>
        {age.text}
      </WidgetText>
    </View>
  );
}

/** Draws the inline, circular and rectangular widgets on a wallpaper that is dark in both themes. */
export function LockScreenPreview({ content }: { content: LockScreenContent | null }) {
  const currentMinute = useAppState(selectCurrentMinute);
  const spokenText = content ? `${content.risk.spokenText} ${content.age.text}` : 'Not connected';
  return (
    <View
      accessible
      role="img"
      aria-label={`Lock screen widgets. ${spokenText}`}
      style={styles.wallpaper}
    >
      <WidgetText fontSize={14} weight="medium" align="center" style={styles.text}>
        {content ? formatInlineText(content) : 'Not connected'}
      </WidgetText>
      <WidgetText fontSize={64} weight="semibold" style={styles.clock}>
        {formatTime(currentMinute)}
      </WidgetText>
      {content ? (
        <View style={styles.widgets}>
          <LockScreenGauge {...content} />
          <RectangularLayout {...content} />
        </View>
      ) : (
        <WidgetText fontSize={15} weight="semibold" style={styles.text}>
          Not connected
        </WidgetText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wallpaper: {
    maxWidth: 364,
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.screenEdge,
    borderRadius: radii.sheet,
    backgroundColor: lightColors.cover,
  },
  clock: { color: darkColors.cover, letterSpacing: -2 },
  widgets: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  rectangular: { flexShrink: 1, maxWidth: 170 },
  text: { color: darkColors.text },
  secondaryText: { color: darkColors.muted },
});
