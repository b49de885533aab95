import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import type { SavedScenario } from '../../../domain/stress/scenario';
import { formatMoveEntry } from '../../../format/stress-text';
import { deleteScenario, saveScenario } from '../../../state/scenarios';
import { spacing } from '../../../theme/layout';
import { InlineConfirmation } from '../../components/InlineConfirmation';
import { LinkButton } from '../../components/LinkButton';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useApp, useAppState } from '../../hooks/use-app';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useSave } from '../../hooks/use-save';
import type { ScreenProps } from '../../navigation/routes';
import { DiscardConfirmation } from '../../common/DiscardConfirmation';
import { FiguresNotice } from '../../common/FiguresNotice';
import { SaveButton } from '../../common/SaveButton';
import { MoveList } from './MoveList';
import { resolveScenarioForm, type ScenarioValues } from './scenario-form';
import { ScenarioPreview } from './ScenarioPreview';

/** The most that a typed percentage has, so that opening a scenario never rounds its moves. */
const MAX_MOVE_DECIMALS = 8;

function createValues({ name, moves }: SavedScenario): ScenarioValues {
  return {
    name,
    moves: moves.map(({ target, movePercent }) => ({
      target,
      percentText: formatMoveEntry(Number(movePercent), MAX_MOVE_DECIMALS),
    })),
  };
}

export function ScenarioEditorScreen({ route }: ScreenProps<'ScenarioEditor'>) {
  const { scenario } = route.params;
  const app = useApp();
  const savedScenarios = useAppState((state) => state.data.scenarios);
  const { save, isSaving } = useSave();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { control, handleSubmit, formState } = useForm<ScenarioValues, unknown, SavedScenario>({
    defaultValues: createValues(scenario),
    resolver: (values) => resolveScenarioForm(scenario.id, values, savedScenarios),
  });
  const guard = useDiscardGuard(formState.isDirty && !app.isExample);
  const submitForm = handleSubmit((edited) =>
    save(() => saveScenario(app, edited), guard.closeEditor),
  );

  function renderFooter() {
    if (guard.isConfirming) return <DiscardConfirmation guard={guard} />;
    if (isConfirmingDelete) {
      return (
        <InlineConfirmation
          title={`Delete “${scenario.name}”?`}
          message="Your other scenarios stay."
          confirmLabel="Delete"
          isBusy={isSaving}
          onConfirm={() => save(() => deleteScenario(app, scenario.id), guard.closeEditor)}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      );
    }
    return <SaveButton label="Save scenario" isBusy={isSaving} onPress={() => void submitForm()} />;
  }

  return (
    <Screen gap={spacing.lg} footer={renderFooter()}>
      <FiguresNotice />
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Name"
            placeholder="Such as Oil shock"
            autoCapitalize="sentences"
            returnKeyType="done"
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <MoveList control={control} />
      <ScenarioPreview control={control} />
      {savedScenarios.some(({ id }) => id === scenario.id) && (
        <LinkButton
          label="Delete scenario"
          tone="loss"
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
    </Screen>
  );
}
