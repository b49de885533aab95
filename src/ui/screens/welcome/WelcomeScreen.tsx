import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/layout';
import { useExampleControls } from '../../app/example-context';
import { Button } from '../../components/Button';
import { LinkButton } from '../../components/LinkButton';
import { Note } from '../../components/Note';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { ExampleComparison } from './ExampleComparison';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { openExample } = useExampleControls();
  return (
    <Screen
      kind="full"
      footer={
        <>
          <Note icon={Lock} text="Read-only. No data is collected." />
          <Button label="Connect to broker" onPress={() => navigation.navigate('Connect')} />
          <Button label="Show a worked example" variant="secondary" onPress={openExample} />
          <LinkButton
            label="New phone? Restore a backup"
            align="center"
            onPress={() => navigation.navigate('Backup')}
          />
        </>
      }
    >
      <View style={styles.content}>
        <Stack gap={spacing.lg}>
          <Text variant="display">Know what’s really free to trade.</Text>
          <Text tone="muted" style={styles.introduction}>
            Set money aside behind each spread bet or CFD, so you never use it twice.
          </Text>
        </Stack>
        <ExampleComparison />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xxxl },
  introduction: { fontSize: 18, lineHeight: 26 },
});
