import { useNavigation } from '@react-navigation/native';
import { spacing } from '../../../theme/layout';
import { useExampleControls } from '../../app/example-context';
import { Button } from '../../components/Button';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

export function ConnectPrompt() {
  const navigation = useNavigation();
  const { openExample } = useExampleControls();
  return (
    <Stack gap={spacing.lg}>
      <Stack gap={spacing.xs}>
        <Text variant="heading">Not connected</Text>
        <Text tone="muted">
          Connect to see what your positions cost to hold, and to set alerts.
        </Text>
      </Stack>
      <Stack>
        <Button label="Connect to broker" onPress={() => navigation.navigate('Connect')} />
        <Button label="Show a worked example" variant="secondary" onPress={openExample} />
      </Stack>
    </Stack>
  );
}
