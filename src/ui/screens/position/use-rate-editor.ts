import type { PositionSummary } from '../../../domain/account-summary';
import { isRateMissing } from '../../../domain/costs/missing-rates';
import { formatPlainNumber } from '../../../format/digits';
import { parseFundingRate } from '../../../format/holding-cost-text';
import { selectCurrentMinute } from '../../../state/app-state';
import { saveFundingRates } from '../../../state/funding-rates';
import { useApp, useAppState } from '../../hooks/use-app';
import { useFieldEditor } from './use-field-editor';

const RATE_DECIMALS = 4;

export function useRateEditor({ valuation, cost }: PositionSummary, onFocus: () => void) {
  const app = useApp();
  const now = useAppState(selectCurrentMinute);
  return useFieldEditor({
    isAvailable: cost.kind === 'known' || isRateMissing(cost),
    isInitiallyOpen: false,
    onFocus,
    savedText: cost.kind === 'known' ? formatPlainNumber(cost.rate.ratePercent, RATE_DECIMALS) : '',
    saveLabel: 'Save rate',
    parseText: (text) => parseFundingRate(text, valuation.position, now),
    writeValue: (rate) => saveFundingRates(app, [rate]),
  });
}
