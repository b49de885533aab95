import { useState } from 'react';
import { View } from 'react-native';
import { previewCoverFix } from '../../../domain/check-fixes';
import { createMoney } from '../../../domain/money';
import { formatSize } from '../../../format/deals';
import { formatTrimmedMoney } from '../../../format/money';
import { formatCoverPercent } from '../../../format/ratios';
import { cancelPlan, linkPlan } from '../../../state/plans';
import { Card } from '../../components/Card';
import { CardGroup } from '../../components/CardGroup';
import { ChangeRow } from '../../components/ChangeRow';
import { Screen } from '../../components/Screen';
import { useApp } from '../../hooks/use-app';
import type { ScreenProps } from '../../navigation/routes';
import { FundsChangeRows } from '../../common/FundsChangeRows';
import { SaveButton } from '../../common/SaveButton';
import { CheckIntro } from './CheckIntro';
import { ResolvedCheck } from './ResolvedCheck';
import { useCheckFix } from './use-check-fix';

export function PlanMismatchScreen({ route }: ScreenProps<'PlanMismatch'>) {
  const { planId } = route.params;
  const app = useApp();
  const { summary, saveFix, isSaving } = useCheckFix();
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
    saveFix(() => (shouldLink ? linkPlan(app, planId, deal.dealId) : cancelPlan(app, planId)));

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
      <CardGroup label="What happens to the plan">
        <Card
          label="Yes, link them"
          detail="This amount becomes its cover"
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
      </CardGroup>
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
