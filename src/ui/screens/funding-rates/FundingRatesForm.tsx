import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef } from 'react';
import { useForm, useWatch, type FieldErrors } from 'react-hook-form';
import type { FundingRate } from '../../../domain/costs/funding-rate';
import type { RateGroup } from '../../../domain/costs/missing-rates';
import { formatCount } from '../../../format/text';
import { selectCurrentMinute } from '../../../state/app-state';
import { saveFundingRates } from '../../../state/funding-rates';
import { spacing } from '../../../theme/layout';
import { ListScreen } from '../../components/ListScreen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useShowToast } from '../../components/ToastProvider';
import { useApp, useAppState } from '../../hooks/use-app';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useSave } from '../../hooks/use-save';
import { DiscardConfirmation } from '../../common/DiscardConfirmation';
import { FiguresNotice } from '../../common/FiguresNotice';
import { FUNDING_RATE_HELP } from '../../common/FundingRateField';
import { SaveButton } from '../../common/SaveButton';
import { RateRow } from './RateRow';
import { getFieldName, getTypedText, resolveRatesForm, type RateTexts } from './rates-form';

export function FundingRatesForm({ groups }: { groups: readonly RateGroup[] }) {
  const app = useApp();
  const showToast = useShowToast();
  const now = useAppState(selectCurrentMinute);
  const { save, isSaving } = useSave();
  const listRef = useRef<FlashListRef<RateGroup>>(null);
  const { control, handleSubmit } = useForm<RateTexts, unknown, FundingRate[]>({
    mode: 'onTouched',
    resolver: (texts) => resolveRatesForm(texts, groups, now),
  });
  const hasText = useWatch({
    control,
    compute: (texts) => groups.some((group) => getTypedText(texts, group) !== ''),
  });
  const guard = useDiscardGuard(hasText && !app.isExample);
  const renderGroup = useCallback(
    // The key stops the list from recycling a focused field for another market.
    ({ item }: { item: RateGroup }) => (
      <RateRow key={item.key} group={item} control={control} now={now} />
    ),
    [control, now],
  );

  function saveRates(rates: FundingRate[]) {
    save(
      () => saveFundingRates(app, rates),
      () => {
        showToast({ message: `${formatCount(rates.length, 'rate')} saved` });
        guard.closeEditor();
      },
    );
  }

  function scrollToFirstError(errors: FieldErrors<RateTexts>) {
    const index = groups.findIndex((group) => getFieldName(group) in errors);
    void listRef.current?.scrollToIndex({ index });
  }

  const saveButton = (
    <SaveButton
      label="Save rates"
      isBusy={isSaving}
      isDisabled={!hasText}
      onPress={() => void handleSubmit(saveRates, scrollToFirstError)()}
    />
  );
  return (
    <ListScreen
      listRef={listRef}
      data={groups}
      keyExtractor={getFieldName}
      renderItem={renderGroup}
      header={
        <Stack gap={spacing.lg}>
          <FiguresNotice />
          <Stack gap={spacing.xs}>
            <Text>Enter each yearly rate you know.</Text>
            <Text variant="small" tone="muted">
              {FUNDING_RATE_HELP}
            </Text>
          </Stack>
        </Stack>
      }
      footer={guard.isConfirming ? <DiscardConfirmation guard={guard} /> : saveButton}
    />
  );
}
