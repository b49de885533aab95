import type { AccountSummary } from '../../../domain/account-summary';
import type { MarketChoice } from '../../../domain/plan/market-options';
import { spacing } from '../../../theme/layout';
import { Stack } from '../../components/Stack';
import { ChooseMarketCard } from './ChooseMarketCard';
import { MarketPlan } from './MarketPlan';
import { PlanFields } from './PlanFields';
import { SizePlaceholder } from './SizePlaceholder';
import { usePlanForm } from './use-plan-form';

interface PlanEditorProps {
  summary: AccountSummary;
  choice: MarketChoice | null;
}

export function PlanEditor({ summary, choice }: PlanEditorProps) {
  const form = usePlanForm(summary.valuation.account.currency);
  if (choice) return <MarketPlan key={choice.epic} choice={choice} form={form} summary={summary} />;
  return (
    <Stack gap={spacing.xl}>
      <Stack gap={spacing.xs}>
        <ChooseMarketCard />
        <PlanFields form={form} />
      </Stack>
      <SizePlaceholder prompt="No market yet" />
    </Stack>
  );
}
