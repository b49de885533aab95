import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../../theme/layout';
import { useColors } from '../../../theme/use-colors';
import {
  AndroidNarrowLayout,
  AndroidWideLayout,
  IosMediumLayout,
  IosSmallLayout,
} from './HomeWidgetLayouts';
import type { WidgetContent } from './use-widget-content';
import { WidgetText } from './WidgetText';

const IOS_CARD = { padding: spacing.lg, connectHint: 'Open the app to connect to IG.' };
const ANDROID_CARD = { padding: 14, connectHint: 'Tap to connect to IG' };

const WIDGETS = {
  iosSmall: { ...IOS_CARD, name: 'Small widget', maxWidth: 170, Layout: IosSmallLayout },
  iosMedium: { ...IOS_CARD, name: 'Medium widget', maxWidth: 364, Layout: IosMediumLayout },
  androidNarrow: {
    ...ANDROID_CARD,
    name: 'Small widget',
    maxWidth: 180,
    Layout: AndroidNarrowLayout,
  },
  androidWide: { ...ANDROID_CARD, name: 'Wide widget', maxWidth: 364, Layout: AndroidWideLayout },
};

interface HomeWidgetPreviewProps {
  kind: keyof typeof WIDGETS;
  content: WidgetContent | null;
}

function describeContent({ funds, risk, age }: WidgetContent): string {
  return `${funds.label} ${funds.amountText}. ${risk.spokenText} ${age.text}`;
}

export function HomeWidgetPreview({ kind, content }: HomeWidgetPreviewProps) {
  const colors = useColors();
  const { name, maxWidth, padding, connectHint, Layout } = WIDGETS[kind];
  return (
    <View
      accessible
      role="img"
      aria-label={`${name}. ${content ? describeContent(content) : 'Not connected'}`}
      style={[
        styles.widget,
        { maxWidth, padding, backgroundColor: colors.surface },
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
            {connectHint}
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
    borderRadius: radii.sheet,
  },
  disconnected: { justifyContent: 'center' },
});
