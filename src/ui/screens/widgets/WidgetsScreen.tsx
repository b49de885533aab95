import { Platform, View } from 'react-native';
import { WIDGET_STALE_AFTER_MS } from '../../../domain/widget-snapshot';
import { MINUTE_MS } from '../../../domain/time';
import { spacing } from '../../../theme/layout';
import { NoFigures } from '../../common/NoFigures';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useApp, useAppState } from '../../hooks/use-app';
import type { ScreenProps } from '../../navigation/routes';
import { HomeWidgetPreview } from './HomeWidgetPreview';
import { LockScreenPreview } from './LockScreenPreview';
import { useWidgetContent } from './use-widget-content';

const IOS_HOME_STEPS =
  'To add one, touch and hold your home screen, tap Edit or +, then find Position Tracker and pick a size.';
const ANDROID_HOME_STEPS =
  'To add one, touch and hold your home screen, tap Widgets, then find Position Tracker. Drag its edge for the wide one. A short widget leaves out the bar and the closest position.';
const LOCK_SCREEN_STEPS =
  'To add one, touch and hold your lock screen, tap Customise, then tap above or below the clock and find Position Tracker.';

const STALE_AFTER_MINUTES = WIDGET_STALE_AFTER_MS / MINUTE_MS;

export function WidgetsScreen({ navigation }: ScreenProps<'Widgets'>) {
  const hasConnection = useAppState((state) => state.data.connection !== null);
  const { isExample } = useApp();
  const content = useWidgetContent();
  const isAndroid = Platform.OS === 'android';
  // Android redraws a widget only on its own schedule, so the label can come later.
  const staleText = isAndroid
    ? `Figures over ${STALE_AFTER_MINUTES} minutes old are marked out of date when your phone next redraws them.`
    : `After ${STALE_AFTER_MINUTES} minutes they are marked out of date.`;
  const footer = !hasConnection && (
    <Button label="Connect to broker" onPress={() => navigation.navigate('Connect')} />
  );

  if (hasConnection && !content) {
    return (
      <Screen>
        <NoFigures
          connectTitle="Connect to see your widgets"
          connectMessage="They show your latest figures from IG."
        />
      </Screen>
    );
  }

  return (
    <Screen gap={spacing.lg} footer={footer}>
      <Text tone="muted">
        {isExample
          ? 'This is how the example would look. Your real widgets never show it.'
          : `Widgets update only while the app is open. ${staleText}`}
      </Text>
      <View>
        <SectionHeader title="Home screen" />
        <Stack gap={spacing.md}>
          <HomeWidgetPreview kind={isAndroid ? 'androidNarrow' : 'iosSmall'} content={content} />
          <HomeWidgetPreview kind={isAndroid ? 'androidWide' : 'iosMedium'} content={content} />
          <Text variant="small" tone="muted">
            {isAndroid ? ANDROID_HOME_STEPS : IOS_HOME_STEPS}
          </Text>
        </Stack>
      </View>
      {!isAndroid && (
        <View>
          <SectionHeader title="Lock screen: no amounts" />
          <Stack gap={spacing.md}>
            <LockScreenPreview content={content} />
            <Text variant="small" tone="muted">
              {LOCK_SCREEN_STEPS}
            </Text>
          </Stack>
        </View>
      )}
    </Screen>
  );
}
