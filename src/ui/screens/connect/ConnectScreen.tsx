import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import Lock from 'lucide-react-native/icons/lock';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { convertToProblem, type Problem } from '../../../domain/problem';
import { formatProblem } from '../../../format/problem-text';
import type { Credentials } from '../../../services';
import { selectIsConnected } from '../../../state/app-state';
import { connectBroker } from '../../../state/connection';
import { spacing } from '../../../theme/layout';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Note } from '../../components/Note';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useApp, useAppState } from '../../hooks/use-app';
import type { ScreenProps } from '../../navigation/routes';
import { ApiKeyHelp } from './ApiKeyHelp';
import { CredentialFields } from './CredentialFields';
import { CredentialsSchema } from './credentials-schema';

export function ConnectScreen({ navigation }: ScreenProps<'Connect'>) {
  const app = useApp();
  const environment = useAppState((state) => state.data.connection?.environment ?? 'live');
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [problem, setProblem] = useState<Problem | null>(null);
  const form = useForm<Credentials>({
    resolver: standardSchemaResolver(CredentialsSchema),
    defaultValues: { environment, username: '', password: '', apiKey: '' },
  });
  const { isSubmitting } = form.formState;

  async function connect(credentials: Credentials) {
    Keyboard.dismiss();
    setProblem(null);
    try {
      await connectBroker(app, credentials);
    } catch (error) {
      setProblem(convertToProblem(error));
      scrollRef.current?.scrollTo({ y: 0 });
      return;
    }
    const isAccountSelected = selectIsConnected(app.state.getState());
    navigation.reset({
      routes: isAccountSelected
        ? [{ name: 'Tabs' }]
        : [{ name: 'Tabs' }, { name: 'AccountPicker' }],
    });
  }

  function submitForm() {
    if (!isSubmitting) void form.handleSubmit(connect)();
  }

  const problemText = problem && formatProblem(problem);
  return (
    <Screen
      gap={spacing.md}
      scrollRef={scrollRef}
      footer={
        <>
          <Note icon={Lock} text="Kept on this phone, behind its lock" />
          <Button label="Connect" isBusy={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <Stack>
        <Text variant="title">Connect to IG</Text>
        <Text tone="muted">
          The app only reads. It has no way to open, change or close a trade.
        </Text>
      </Stack>
      {problemText && (
        <Banner status="danger" title={problemText.title} message={problemText.remedy} />
      )}
      <Stack gap={0}>
        <CredentialFields form={form} onSubmit={submitForm} />
        <ApiKeyHelp />
      </Stack>
    </Screen>
  );
}
