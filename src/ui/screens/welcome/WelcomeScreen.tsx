import { useExampleControls } from '../../app/example-context';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { openExample } = useExampleControls();
  return (
    <Screen
      kind="full"
      footer={
        <>
          <Button label="Connect to broker" onPress={() => navigation.navigate('Connect')} />
          <Button label="Show a worked example" variant="secondary" onPress={openExample} />
        </>
      }
    >
      <Text variant="display">Know what’s really free to trade.</Text>
    </Screen>
  );
}
