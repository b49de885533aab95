import { StyleSheet, View } from 'react-native';

import type { Status, Tone } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { getMaxFontScale, typography } from '../../theme/typography';
import { Badge } from './Badge';
import { ScaleToFit } from './ScaleToFit';
import { joinSpokenParts } from './spoken-label';
import { Text } from './Text';

interface HeroFigureProps {
  label: string;
  major: string;
  /** Follows `major` directly, smaller and muted: ".54", " a point". */
  minor?: string;
  tone?: Tone;
  badge?: { label: string; status?: Status };
  caption?: string;
  captionTone?: Tone;
}

export function HeroFigure({
  label,
  major,
  minor = '',
  tone,
  badge,
  caption,
  captionTone = 'muted',
}: HeroFigureProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={joinSpokenParts([label, major + minor, badge?.label, caption])}
    >
      <Text tone="muted">{label}</Text>
      <ScaleToFit>
        <Text variant="hero" tone={tone} style={styles.figure}>
          {major}
          <Text
            variant="figure"
            tone="muted"
            maxFontSizeMultiplier={getMaxFontScale('hero')}
            style={styles.minor}
          >
            {minor}
          </Text>
        </Text>
        {badge && (
          <View style={styles.badge}>
            <Badge {...badge} size="large" />
          </View>
        )}
      </ScaleToFit>
      {caption ? (
        <Text variant="small" tone={captionTone}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // Negative letter spacing would clip the last glyph.
  figure: { paddingRight: spacing.xs },
  // Native text applies a nested line height to the whole line, which would clip `major`.
  minor: { lineHeight: typography.hero.lineHeight },
  badge: { marginLeft: spacing.sm },
});
