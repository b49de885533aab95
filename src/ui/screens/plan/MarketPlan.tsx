import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { AccountSummary } from '../../../domain/account-summary';
import { calculatePlan } from '../../../domain/plan/calculate-plan';
import type { MarketChoice } from '../../../domain/plan/market-options';
import { formatExpiry } from '../../../format/deals';
import { formatPrice } from '../../../format/prices';
import { selectAccountData } from '../../../state/app-state';
import { spacing } from '../../../theme/layout';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Stack';
import { useApp, useAppState } from '../../hooks/use-app';
import { MarketRequestNotice } from './MarketRequestNotice';
import { PlanFields } from './PlanFields';
import { PlanOutcome } from './PlanOutcome';
import { PriceControls } from './PriceControls';
import { SizePlaceholder } from './SizePlaceholder';
import type { PlanForm } from './use-plan-form';
import { usePlanPrice, type PlanPrice } from './use-plan-price';
import { useQuotedMarket } from './use-quoted-market';

interface MarketPlanProps {
  choice: MarketChoice;
  form: PlanForm;
  summary: AccountSummary;
  /** The number of pulls to refresh, each of which requests the quote again. */
  pullCount: number;
}

function formatOpeningPrice(
  { direction }: PlanForm,
  { typedPrice, quotedPrice }: PlanPrice,
): string {
  if (typedPrice) return `${direction} at your price, ${formatPrice(typedPrice)}`;
  return quotedPrice ? `${direction} at ${formatPrice(quotedPrice)}` : 'no price from IG';
}

/** The editor once a market is chosen. Its quote and typed price belong to that market alone. */
export function MarketPlan({ choice, form, summary, pullCount }: MarketPlanProps) {
  const navigation = useNavigation();
  const { fxRates } = useApp().services;
  const fundingRates = useAppState((state) => selectAccountData(state).fundingRates);
  const source = useQuotedMarket(choice.epic, pullCount);
  const { market } = source;
  const { direction, amount } = form;
  const { ratio } = form.ratioFields;
  const price = usePlanPrice(market, direction);
  const { typedPrice, error: priceError } = price;

  const result = useMemo(() => {
    if (!market || !amount || !ratio || priceError) return null;
    const { valuation, funds, risk } = summary;
    return calculatePlan(
      { market, direction, typedPrice, amount, ratio },
      { valuation, freeFunds: funds, risk, fundingRates, fxRates },
    );
  }, [market, direction, typedPrice, priceError, amount, ratio, summary, fundingRates, fxRates]);

  const isPriceOld = source.isOld && price.quotedPrice !== null && typedPrice === null;
  const expiry = formatExpiry(market?.details.instrument.expiry ?? choice.expiry);
  return (
    <Stack gap={spacing.md}>
      <Stack gap={spacing.xs}>
        <Card
          label={choice.name}
          detail={market ? `${expiry} · ${formatOpeningPrice(form, price)}` : expiry}
          actionLabel="Change"
          onPress={() => navigation.navigate('MarketSearch')}
        />
        <PlanFields form={form} />
        {market && <PriceControls source={source} price={price} />}
      </Stack>
      <MarketRequestNotice source={source} />
      {isPriceOld && (
        <SizePlaceholder
          prompt="Needs a new price"
          hint="IG’s last one is too old. Refresh it, or type your own."
        />
      )}
      {market && !isPriceOld && (
        <PlanOutcome result={result} form={form} accountType={summary.valuation.account.type} />
      )}
    </Stack>
  );
}
