import { useState } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { FieldMessage } from '../../components/FieldMessage';
import { SectionHeader } from '../../components/SectionHeader';
import { Stack } from '../../components/Stack';
import { MoveField } from './MoveField';
import type { ScenarioControl } from './scenario-form';
import { TargetSheet } from './TargetSheet';

const INITIAL_PERCENT_TEXT = '−10';

export function MoveList({ control }: { control: ScenarioControl }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'moves' });
  const { errors } = useFormState({ control, name: 'moves' });
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <View>
      <SectionHeader
        title="Moves"
        subtitle="A market’s own move overrides its asset class. Anything else stays unmoved."
      />
      <Stack>
        {fields.map(({ id, target }, index) => (
          <MoveField
            key={id}
            control={control}
            index={index}
            target={target}
            onRemove={() => remove(index)}
          />
        ))}
        <Button label="Add a move" variant="secondary" onPress={() => setIsChoosing(true)} />
      </Stack>
      <FieldMessage error={errors.moves?.message} />
      {isChoosing && (
        <TargetSheet
          usedTargets={fields.map(({ target }) => target)}
          onSelect={(target) =>
            append({ target, percentText: INITIAL_PERCENT_TEXT }, { shouldFocus: false })
          }
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}
