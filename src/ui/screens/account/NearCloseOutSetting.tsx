import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isValidNearCloseOutPercent } from '../../../domain/settings';
import { formatPlainNumber } from '../../../format/digits';
import { parseTypedNumber } from '../../../format/typed-number';
import { saveNearCloseOutPercent } from '../../../state/settings';
import { spacing } from '../../../theme/layout';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldMessage } from '../../components/FieldMessage';
import { IconButton } from '../../components/IconButton';
import { NumberField } from '../../components/NumberField';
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

  // The buttons are beside the field, where the keyboard cannot cover them.
  return (
    <>
      <View style={styles.editor}>
        <View style={styles.field}>
          <NumberField
            label="Warn within"
            suffix="%"
            isInvalid={error !== undefined}
            value={text}
            autoFocus
            onChangeText={(nextText) => {
              setText(nextText);
              setError(undefined);
            }}
            onSubmitEditing={submitPercent}
          />
        </View>
        <IconButton icon={X} label="Cancel" color="muted" onPress={onClose} />
        <Button label="Save" isBusy={isSaving} onPress={submitPercent} />
      </View>
      <FieldMessage error={error} hint="The price move to close-out, in one market or in all." />
    </>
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
  editor: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  field: { flex: 1 },
});
