import { isPositive } from 'dinero.js';
import { Keyboard } from 'react-native';
import type { AccountType } from '../../../domain/account';
import type { PlanPreview, PlanResult } from '../../../domain/plan/calculate-plan';
import type { PlanRefusal } from '../../../domain/plan/plan-refusal';
import { formatSizeParts } from '../../../format/deals';
import { formatMoney, formatTrimmedMoney } from '../../../format/money';
import { formatPlanRefusal } from '../../../format/plan-text';
import { savePlan } from '../../../state/plans';
import { spacing } from '../../../theme/layout';
import { Banner } from '../../components/Banner';
import { HeroFigure } from '../../components/HeroFigure';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useShowToast } from '../../components/ToastProvider';
import { useApp } from '../../hooks/use-app';
import { useSave } from '../../hooks/use-save';
import { SaveButton } from '../../common/SaveButton';
import { PlanFigures } from './PlanFigures';
import { SIZE_LABEL, SizePlaceholder } from './SizePlaceholder';
import type { PlanForm } from './use-plan-form';

interface OutcomeProps {
  form: PlanForm;
  accountType: AccountType;
}

function RefusalBanner({ refusal, form, accountType }: OutcomeProps & { refusal: PlanRefusal }) {
  const { title, message, fixLabel } = formatPlanRefusal(refusal, accountType);

  function applySuggestion(): void {
    if (refusal.kind !== 'belowMinSize' && refusal.kind !== 'marginAboveAmount') return;
    if (refusal.requiredAmount) form.setAmount(refusal.requiredAmount);
    if (refusal.maxLeverage) form.setLeverage(refusal.maxLeverage);
  }

  const action = fixLabel ? { label: fixLabel, onPress: applySuggestion } : undefined;
  return <Banner status="warning" title={title} message={message} action={action} />;
}

function FreeFundsWarning({ preview, form }: { preview: PlanPreview; form: PlanForm }) {
  const { amountAboveFreeFunds, freeFundsBefore } = preview;
  if (!amountAboveFreeFunds) return null;
  const action = {
    label: `Use ${formatTrimmedMoney(freeFundsBefore)}`,
    onPress: () => form.setAmount(freeFundsBefore),
  };
  return (
    <Banner
      status="warning"
      title={`${formatMoney(amountAboveFreeFunds)} more than is free to trade`}
      message="You can save the plan, but that money isn’t there to back the trade."
      action={isPositive(freeFundsBefore) ? action : undefined}
    />
  );
}

function ValidPlan({ preview, form, accountType }: OutcomeProps & { preview: PlanPreview }) {
  const app = useApp();
  const showToast = useShowToast();
  const { save, isSaving } = useSave();
  const { figure, unit } = formatSizeParts(
    preview.position.position,
    accountType,
    preview.terms.details,
  );

  function handleSaved(): void {
    Keyboard.dismiss();
    form.setAmountText('');
    showToast({ message: 'Plan saved. Its cover is set when the position opens.' });
  }

  return (
    <Stack gap={spacing.md}>
      <HeroFigure
        label={SIZE_LABEL}
        major={figure}
        minor={` ${unit}`}
        tone="accent"
        caption={`Exposure ${formatMoney(preview.exposure)}`}
      />
      <FreeFundsWarning preview={preview} form={form} />
      <PlanFigures preview={preview} />
      <SaveButton
        label="Save plan"
        isBusy={isSaving}
        onPress={() => save(() => savePlan(app, preview), handleSaved)}
      />
      <Text variant="small" tone="muted" align="center">
        Nothing is set aside until it opens at IG.
      </Text>
    </Stack>
  );
}

/** `result` is null while an entry is missing or invalid. */
export function PlanOutcome({ result, ...props }: OutcomeProps & { result: PlanResult | null }) {
  if (props.form.amountText === '') {
    return <SizePlaceholder prompt="Enter an amount" hint="The money you put behind the trade." />;
  }
  if (!result) return <SizePlaceholder prompt="Check the fields" />;
  if (!result.isValid) return <RefusalBanner refusal={result.refusal} {...props} />;
  return <ValidPlan preview={result.preview} {...props} />;
}
