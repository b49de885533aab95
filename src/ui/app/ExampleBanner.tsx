import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/layout';
import { useColors } from '../../theme/use-colors';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useExampleControls } from './example-context';

export function ExampleBanner() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { leaveExample } = useExampleControls();
  return (
    <View style={[styles.banner, { marginTop: insets.top, backgroundColor: colors.text }]}>
      <Text variant="small" weight="medium" tone="background" style={styles.label}>
        Example · not your money
      </Text>
      <Touchable onPress={() => leaveExample('tabs')} style={styles.button}>
        <Text variant="small" weight="medium" tone="background" align="right" style={styles.link}>
          Leave example
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.screenEdge,
  },
  label: { flexShrink: 1 },
  button: { minHeight: MIN_TOUCH_SIZE, maxWidth: '45%', justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
});
