import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Account } from '../../../domain/account';
import { isDatedContract } from '../../../domain/market';
import type { Plan } from '../../../domain/plan/plan';
import { formatExpiry } from '../../../format/deals';
import { formatPlanTrade } from '../../../format/plan-text';
import { cancelPlan } from '../../../state/plans';
import { spacing } from '../../../theme/layout';
import { Badge } from '../../components/Badge';
import { InlineConfirmation } from '../../components/InlineConfirmation';
import { LinkButton } from '../../components/LinkButton';
import { Row } from '../../components/Row';
import { useApp, useAppState } from '../../hooks/use-app';
import { useSave } from '../../hooks/use-save';

const BADGE_BY_STATUS = {
  open: { label: 'Open', status: 'info' },
  matched: { label: 'Matched', status: 'success' },
  cancelled: { label: 'Cancelled', status: 'muted' },
} as const;

function CancelPlanControl({ plan }: { plan: Plan }) {
  const app = useApp();
  const { save, isSaving } = useSave();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!isConfirming) {
    return (
      <View style={styles.link}>
        <LinkButton
          label="Cancel plan"
          spokenLabel={`Cancel plan for ${plan.marketName}`}
          onPress={() => setIsConfirming(true)}
        />
      </View>
    );
  }
  return (
    <View style={styles.confirmation}>
      <InlineConfirmation
        title="Cancel this plan?"
        message="It will no longer give cover to a new position. Nothing changes at IG."
        cancelLabel="Keep plan"
        confirmLabel="Cancel plan"
        isBusy={isSaving}
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => save(() => cancelPlan(app, plan.id))}
      />
    </View>
  );
}

interface SavedPlanRowProps {
  plan: Plan;
  account: Account;
}

export const SavedPlanRow = memo(function SavedPlanRow({ plan, account }: SavedPlanRowProps) {
  const navigation = useNavigation();
  const { marketName, matchedDealId, status } = plan;
  const openDealId = useAppState(({ summary }) =>
    matchedDealId !== null && summary?.positionByDealId.has(matchedDealId) ? matchedDealId : null,
  );
  const badge = BADGE_BY_STATUS[status];
  return (
    <View>
      <Row
        label={isDatedContract(plan) ? `${marketName} · ${formatExpiry(plan.expiry)}` : marketName}
        detail={formatPlanTrade(plan, account.type, account.currency)}
        trailing={<Badge {...badge} />}
        spokenDetail={badge.label}
        onPress={
          openDealId ? () => navigation.navigate('Position', { dealId: openDealId }) : undefined
        }
      />
      {status === 'open' && <CancelPlanControl plan={plan} />}
    </View>
  );
});

const styles = StyleSheet.create({
  // The link's touch target overlaps the row's padding, so that it reads as part of the row.
  link: { alignSelf: 'flex-start', marginTop: -spacing.lg - spacing.xs },
  confirmation: { paddingBottom: spacing.md },
});
