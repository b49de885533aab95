import { useState } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import type { Credentials } from '../../../services';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stack } from '../../components/Stack';
import { useApp } from '../../hooks/use-app';
import { CredentialField } from './CredentialField';
import { removeInvisibleCharacters } from './credentials-schema';

const ENVIRONMENT_OPTIONS = [
  { value: 'live', label: 'Live' },
  { value: 'demo', label: 'Demo' },
] as const;

interface CredentialFieldsProps {
  form: UseFormReturn<Credentials>;
  onSubmit: () => void;
}

export function CredentialFields({ form, onSubmit }: CredentialFieldsProps) {
  const { clipboard } = useApp().services;
  const { control, setFocus, setValue } = form;
  const [isPasswordShown, setIsPasswordShown] = useState(false);

  async function pasteApiKey() {
    const apiKey = removeInvisibleCharacters(await clipboard.readText());
    if (apiKey) setValue('apiKey', apiKey, { shouldValidate: true, shouldDirty: true });
  }

  return (
    <Stack>
      <Controller
        control={control}
        name="environment"
        render={({ field: { value, onChange } }) => (
          <SegmentedControl
            label="Kind of account"
            options={ENVIRONMENT_OPTIONS}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <CredentialField
        control={control}
        name="username"
        label="Username"
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <CredentialField
        control={control}
        name="password"
        label="Password"
        autoComplete="current-password"
        secureTextEntry={!isPasswordShown}
        action={{
          label: isPasswordShown ? 'Hide' : 'Show',
          onPress: () => setIsPasswordShown(!isPasswordShown),
        }}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('apiKey')}
      />
      <CredentialField
        control={control}
        name="apiKey"
        label="API key"
        secureTextEntry
        autoComplete="off"
        importantForAutofill="no"
        // iOS fills any other secure field with the saved password, even with "none".
        textContentType="oneTimeCode"
        action={{ label: 'Paste', onPress: () => void pasteApiKey() }}
        returnKeyType="go"
        onSubmitEditing={onSubmit}
      />
    </Stack>
  );
}
