import { useForm, useWatch } from 'react-hook-form';
import type { RateGroup } from '../../../domain/costs/missing-rates';
import { parseFundingRate } from '../../../format/holding-cost-text';
import { formatCount } from '../../../format/text';
import { selectCurrentMinute } from '../../../state/app-state';
import { saveFundingRates } from '../../../state/funding-rates';
import { spacing } from '../../../theme/layout';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useShowToast } from '../../components/ToastProvider';
import { useApp, useAppState } from '../../hooks/use-app';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useSave } from '../../hooks/use-save';
import { DiscardConfirmation } from '../../shared/DiscardConfirmation';
import { FiguresNotice } from '../../shared/FiguresNotice';
import { FUNDING_RATE_HELP } from '../../shared/FundingRateField';
import { SaveButton } from '../../shared/SaveButton';
import { getFieldName, RateRow, type RateTexts } from './RateRow';

export function FundingRatesForm({ groups }: { groups: readonly RateGroup[] }) {
  const app = useApp();
  const showToast = useShowToast();
  const now = useAppState(selectCurrentMinute);
  const { save, isSaving } = useSave();
  const { control, handleSubmit } = useForm<RateTexts>({ mode: 'onTouched' });
  const hasText = useWatch({
    control,
    compute: (texts) => groups.some((group) => Boolean(texts[getFieldName(group)]?.trim())),
  });
  const guard = useDiscardGuard(hasText && !app.isExample);

  function saveRates(texts: RateTexts) {
    // Validation has passed, so only empty fields are left out.
    const rates = groups
      .map((group) =>
        parseFundingRate(texts[getFieldName(group)] ?? '', group.valuations[0].position, now),
      )
      .flatMap((result) => (result.isValid ? result.value : []));
    save(
      () => saveFundingRates(app, rates),
      () => {
        showToast({ message: `${formatCount(rates.length, 'rate')} saved` });
        guard.closeEditor();
      },
    );
  }

  const saveButton = (
    <SaveButton
      label="Save rates"
      isBusy={isSaving}
      isDisabled={!hasText}
      onPress={() => void handleSubmit(saveRates)()}
    />
  );
  return (
    <Screen
      gap={spacing.lg}
      footer={guard.isConfirming ? <DiscardConfirmation guard={guard} /> : saveButton}
    >
      <FiguresNotice />
      <Stack>
        <Text>
          Enter each yearly rate to see what it costs a day. Leave out any you don’t know.
        </Text>
        <Text variant="small" tone="muted">
          {FUNDING_RATE_HELP}
        </Text>
      </Stack>
      {groups.map((group) => (
        <RateRow key={group.key} group={group} control={control} now={now} />
      ))}
    </Screen>
  );
}
