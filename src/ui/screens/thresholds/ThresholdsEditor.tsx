import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { IG_THRESHOLDS, type Thresholds } from '../../../domain/settings';
import { formatPercent } from '../../../format/ratios';
import { selectAccount, selectAccountData } from '../../../state/app-state';
import { saveThresholds } from '../../../state/settings';
import { spacing } from '../../../theme/layout';
import { Banner } from '../../components/Banner';
import { FieldGroup } from '../../components/FieldGroup';
import { LinkButton } from '../../components/LinkButton';
import { NumberField } from '../../components/NumberField';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useShowToast } from '../../components/ToastProvider';
import { useApp, useAppState } from '../../hooks/use-app';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useSave } from '../../hooks/use-save';
import { DiscardConfirmation } from '../../common/DiscardConfirmation';
import { FiguresNotice } from '../../common/FiguresNotice';
import { SaveButton } from '../../common/SaveButton';
import { DistancePreview } from './DistancePreview';
import {
  areThresholdsEqual,
  isAnyThresholdLower,
  parseThresholds,
  resolveThresholdsForm,
  type ThresholdValues,
} from './thresholds-form';

const IG_LEVELS_TEXT = `${formatPercent(IG_THRESHOLDS.marginCallPercent)} and ${formatPercent(IG_THRESHOLDS.closeOutPercent)}`;

function getFieldProps({
  field,
}: ReturnType<typeof useController<ThresholdValues, keyof Thresholds, Thresholds>>) {
  return { ref: field.ref, value: field.value, onChangeText: field.onChange };
}

export function ThresholdsEditor() {
  const app = useApp();
  const showToast = useShowToast();
  const { save, isSaving } = useSave();
  const accountName = useAppState((state) => selectAccount(state)?.name);
  const savedThresholds = useAppState((state) => selectAccountData(state).thresholds);
  const risk = useAppState((state) => state.summary?.risk);
  const { control, handleSubmit, reset } = useForm<ThresholdValues, unknown, Thresholds>({
    defaultValues: savedThresholds,
    resolver: resolveThresholdsForm,
  });
  const marginCall = useController({ control, name: 'marginCallPercent' });
  const closeOut = useController({ control, name: 'closeOutPercent' });
  const values = {
    marginCallPercent: marginCall.field.value,
    closeOutPercent: closeOut.field.value,
  };
  const typedThresholds = parseThresholds(values);
  const isTypedEqualTo = (other: Thresholds) =>
    typedThresholds !== null && areThresholdsEqual(typedThresholds, other);
  const guard = useDiscardGuard(!isTypedEqualTo(savedThresholds) && !app.isExample);
  // Derived on each render, because a change to one field can correct the other.
  const { errors } = resolveThresholdsForm(values);

  const submitForm = handleSubmit((thresholds) =>
    save(
      () => saveThresholds(app, thresholds),
      () => {
        showToast({ message: 'Levels saved' });
        guard.closeEditor();
      },
    ),
  );

  return (
    <Screen
      gap={spacing.lg}
      footer={
        guard.isConfirming ? (
          <DiscardConfirmation guard={guard} />
        ) : (
          <SaveButton label="Save levels" isBusy={isSaving} onPress={() => void submitForm()} />
        )
      }
    >
      <FiguresNotice />
      <Text tone="muted">
        {`The app measures “${accountName}” against these levels. Nothing changes at IG.`}
      </Text>
      <View>
        <FieldGroup
          error={(errors.marginCallPercent ?? errors.closeOutPercent)?.message}
          hint={`IG’s retail levels are ${IG_LEVELS_TEXT}.`}
        >
          <NumberField
            label="Margin call"
            suffix="%"
            {...getFieldProps(marginCall)}
            isInvalid={Boolean(errors.marginCallPercent)}
          />
          <NumberField
            label="Close-out"
            suffix="%"
            {...getFieldProps(closeOut)}
            isInvalid={Boolean(errors.closeOutPercent)}
          />
        </FieldGroup>
        {!isTypedEqualTo(IG_THRESHOLDS) && (
          <LinkButton label="Reset to IG’s levels" onPress={() => reset(IG_THRESHOLDS)} />
        )}
      </View>
      {typedThresholds && isAnyThresholdLower(typedThresholds, IG_THRESHOLDS) && (
        <Banner
          status="warning"
          title="Lower than IG’s levels"
          message="IG could act sooner than the app shows. Use these only if IG has given you them."
        />
      )}
      {risk && <DistancePreview risk={risk} {...(typedThresholds ?? savedThresholds)} />}
    </Screen>
  );
}
