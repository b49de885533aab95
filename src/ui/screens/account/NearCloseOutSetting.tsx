import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isValidNearCloseOutPercent } from '../../../domain/settings';
import { formatPlainNumber } from '../../../format/digits';
import { parseTypedNumber } from '../../../format/typed-number';
import { saveNearCloseOutPercent } from '../../../state/settings';
import { spacing } from '../../../theme/layout';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { NumberField } from '../../components/NumberField';
import { Stack } from '../../components/Stack';
import { useApp, useAppState } from '../../hooks/use-app';
import { useSave } from '../../hooks/use-save';

function PercentEditor({ initialText, onClose }: { initialText: string; onClose: () => void }) {
  const app = useApp();
  const { save, isSaving } = useSave();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();

  function submitPercent(): void {
    const result = parseTypedNumber(text, { kind: 'percent' });
    if (!result.isValid) setError(result.message);
    else if (!isValidNearCloseOutPercent(result.value)) setError('Enter above 0% and up to 100%.');
    else save(() => saveNearCloseOutPercent(app, result.value.toFixed()), onClose);
  }

  return (
    <Stack>
      <NumberField
        label="Warn within"
        suffix="%"
        hint="The price move to close-out, in one market or in all."
        error={error}
        value={text}
        autoFocus
        onChangeText={(nextText) => {
          setText(nextText);
          setError(undefined);
        }}
        onSubmitEditing={submitPercent}
      />
      <View style={styles.buttons}>
        <View style={styles.button}>
          <Button label="Cancel" variant="secondary" onPress={onClose} />
        </View>
        <View style={styles.button}>
          <Button label="Save" isBusy={isSaving} onPress={submitPercent} />
        </View>
      </View>
    </Stack>
  );
}

/** Shows the close-out distance that raises the alert, and edits it in place. */
export function NearCloseOutSetting() {
  const percentText = useAppState((state) =>
    formatPlainNumber(state.data.settings.nearCloseOutPercent),
  );
  const [isEditing, setIsEditing] = useState(false);
  return (
    <View style={styles.setting}>
      {isEditing ? (
        <PercentEditor initialText={percentText} onClose={() => setIsEditing(false)} />
      ) : (
        <Card
          label={`Warn within ${percentText}%`}
          actionLabel="Change"
          onPress={() => setIsEditing(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  setting: { paddingBottom: spacing.md },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
