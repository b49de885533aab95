import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../../theme/layout';
import { useColors } from '../../../theme/use-colors';
import { MediumLayout, SmallLayout } from './HomeWidgetLayouts';
import type { WidgetContent } from './use-widget-content';
import { WidgetText } from './WidgetText';

const SIZES = {
  small: { name: 'Small widget', maxWidth: 170, Layout: SmallLayout },
  medium: { name: 'Medium widget', maxWidth: 364, Layout: MediumLayout },
};

interface HomeWidgetPreviewProps {
  size: keyof typeof SIZES;
  content: WidgetContent | null;
}

function describeContent({ funds, risk, age }: WidgetContent): string {
  return `${funds.label} ${funds.amountText}. ${risk.spokenText} ${age.text}`;
}

export function HomeWidgetPreview({ size, content }: HomeWidgetPreviewProps) {
  const colors = useColors();
  const { name, maxWidth, Layout } = SIZES[size];
  return (
    <View
      accessible
      role="img"
      aria-label={`${name}. ${content ? describeContent(content) : 'Not connected'}`}
      style={[
        styles.widget,
        { maxWidth, backgroundColor: colors.surface },
        !content && styles.disconnected,
      ]}
    >
      {content ? (
        <Layout content={content} />
      ) : (
        <View>
          <WidgetText fontSize={15} weight="semibold">
            Not connected
          </WidgetText>
          <WidgetText fontSize={12} tone="muted">
            Open the app to connect to IG.
          </WidgetText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  widget: {
    minHeight: 162,
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.sheet,
  },
  disconnected: { justifyContent: 'center' },
});
