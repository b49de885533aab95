import { useState } from 'react';
import { View } from 'react-native';
import { previewCoverFix } from '../../../domain/check-fixes';
import { createMoney } from '../../../domain/money';
import { formatSize } from '../../../format/deals';
import { formatTrimmedMoney } from '../../../format/money';
import { formatCoverPercent } from '../../../format/ratios';
import { cancelPlan, linkPlan } from '../../../state/plans';
import { Card } from '../../components/Card';
import { ChangeRow } from '../../components/ChangeRow';
import { Screen } from '../../components/Screen';
import { useApp, useAppState } from '../../hooks/use-app';
import { useSave } from '../../hooks/use-save';
import type { ScreenProps } from '../../navigation/routes';
import { SaveButton } from '../../shared/SaveButton';
import { CheckIntro } from './CheckIntro';
import { ChoiceGroup } from './ChoiceGroup';
import { FundsChangeRows } from './FundsChangeRows';
import { ResolvedCheck } from './ResolvedCheck';

export function PlanMismatchScreen({ route, navigation }: ScreenProps<'PlanMismatch'>) {
  const { planId } = route.params;
  const app = useApp();
  const summary = useAppState((state) => state.summary);
  const { save, isSaving } = useSave();
  const [shouldLink, setShouldLink] = useState(true);
  const check = summary?.checks
    .filter((candidate) => candidate.kind === 'planSizeMismatch')
    .find(({ match }) => match.plan.id === planId);
  const position = check && summary?.positionByDealId.get(check.match.position.dealId);
  if (!summary || !check || !position) return <ResolvedCheck />;

  const { plan, position: deal } = check.match;
  const { account } = summary.valuation;
  const amount = createMoney(plan.amount, account.currency);
  const preview = previewCoverFix(summary, position, amount);
  const plannedSize = formatSize(
    { ...deal, size: plan.size, currency: plan.currency },
    account.type,
    plan,
  );

  const saveChoice = () =>
    save(
      () => (shouldLink ? linkPlan(app, planId, deal.dealId) : cancelPlan(app, planId)),
      () => navigation.goBack(),
    );

  return (
    <Screen
      footer={
        <SaveButton
          label={shouldLink ? 'Link plan' : 'Cancel plan'}
          isBusy={isSaving}
          onPress={saveChoice}
        />
      }
    >
      <CheckIntro
        title={plan.marketName}
        message={`You planned ${plannedSize}, and ${formatSize(deal, account.type, plan)} opened at IG. Is it the same trade?`}
      />
      <ChoiceGroup label="What happens to the plan">
        <Card
          label="Yes, link them"
          detail="The plan’s amount becomes its cover"
          value={formatTrimmedMoney(amount)}
          isSelected={shouldLink}
          onPress={() => setShouldLink(true)}
        />
        <Card
          label="No, cancel the plan"
          detail="The position stays without cover"
          isSelected={!shouldLink}
          onPress={() => setShouldLink(false)}
        />
      </ChoiceGroup>
      <View>
        {preview.cover.ratios && (
          <ChangeRow
            label="Cover"
            before="None"
            after={shouldLink ? formatCoverPercent(preview.cover.ratios.coverPercent) : 'None'}
          />
        )}
        <FundsChangeRows
          before={summary.funds}
          after={shouldLink ? preview.funds : summary.funds}
        />
      </View>
    </Screen>
  );
}
