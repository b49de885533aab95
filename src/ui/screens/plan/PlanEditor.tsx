import type { AccountSummary } from '../../../domain/account-summary';
import type { MarketChoice } from '../../../domain/plan/market-options';
import { useExampleControls } from '../../app/example-context';
import { useApp } from '../../hooks/use-app';
import { MarketPlan } from './MarketPlan';
import { PlanIntroduction } from './PlanIntroduction';
import { usePlanForm } from './use-plan-form';

interface PlanEditorProps {
  summary: AccountSummary;
  choice: MarketChoice | undefined;
  pullCount: number;
}

export function PlanEditor({ summary, choice, pullCount }: PlanEditorProps) {
  const { examplePlanDraft } = useExampleControls();
  const draft = useApp().isExample ? examplePlanDraft : null;
  const form = usePlanForm(summary.valuation.account.currency, draft?.amountText);
  const market = choice ?? draft?.market;
  if (!market) return <PlanIntroduction freeFunds={summary.funds.freeFunds} />;
  return (
    <MarketPlan
      key={market.epic}
      choice={market}
      form={form}
      summary={summary}
      pullCount={pullCount}
    />
  );
}
