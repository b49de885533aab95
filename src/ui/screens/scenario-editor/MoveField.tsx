import X from 'lucide-react-native/icons/x';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { validateMovePercent } from '../../../domain/risk/move';
import type { MoveTarget } from '../../../domain/stress/scenario';
import { formatMoveError, formatMoveTarget, formatRiseHint } from '../../../format/stress-text';
import { spacing } from '../../../theme/layout';
import { IconButton } from '../../components/IconButton';
import { NumberField } from '../../components/NumberField';
import { parseMovePercent, type ScenarioControl } from './scenario-form';

interface MoveFieldProps {
  control: ScenarioControl;
  index: number;
  target: MoveTarget;
  onRemove: () => void;
}

function formatHint(percentText: string): string | undefined {
  const parsed = parseMovePercent(percentText);
  if (!parsed.isValid) return undefined;
  const movePercent = parsed.value.toNumber();
  const error = validateMovePercent(movePercent);
  return error ? formatMoveError(error) : formatRiseHint(movePercent);
}

export function MoveField({ control, index, target, onRemove }: MoveFieldProps) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: `moves.${index}.percentText` });
  const label = formatMoveTarget(target);
  return (
    <View style={styles.line}>
      <View style={styles.field}>
        <NumberField
          ref={ref}
          label={label}
          suffix="%"
          isSigned
          value={value}
          onChangeText={onChange}
          error={fieldState.error?.message}
          hint={formatHint(value)}
        />
      </View>
      <View style={styles.button}>
        <IconButton icon={X} label={`Remove ${label}`} color="muted" onPress={onRemove} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.xs },
  field: { flex: 1 },
  button: { paddingTop: spacing.md },
});
