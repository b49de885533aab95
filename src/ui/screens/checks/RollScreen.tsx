import { useState } from 'react';
import { View } from 'react-native';
import type { AccountType } from '../../../domain/account';
import { previewRollFix } from '../../../domain/check-fixes';
import type { PositionValuation } from '../../../domain/valuation/position-valuation';
import { formatDeal, formatExpiry } from '../../../format/deals';
import { formatTrimmedMoney } from '../../../format/money';
import { formatPrice } from '../../../format/prices';
import { resolveRoll } from '../../../state/covers';
import { Card } from '../../components/Card';
import { CardGroup } from '../../components/CardGroup';
import { Screen } from '../../components/Screen';
import { useApp } from '../../hooks/use-app';
import type { ScreenProps } from '../../navigation/routes';
import { FundsChangeRows } from '../../common/FundsChangeRows';
import { SaveButton } from '../../common/SaveButton';
import { CheckIntro } from './CheckIntro';
import { ResolvedCheck } from './ResolvedCheck';
import { useCheckFix } from './use-check-fix';

type RollChoice = { kind: 'carry'; dealId: string } | { kind: 'release' };

function formatCandidate({ position, terms }: PositionValuation, accountType: AccountType) {
  return {
    label: `Move it to ${formatExpiry(position.instrument.expiry)}`,
    detail: `${formatDeal(position, accountType, terms.details)} at ${formatPrice(position.level)}`,
  };
}

export function RollScreen({ route }: ScreenProps<'Roll'>) {
  const { dealId } = route.params;
  const app = useApp();
  const { summary, saveFix, isSaving } = useCheckFix();
  const [choice, setChoice] = useState<RollChoice | null>(null);
  const detachedCover = summary?.detachedCovers.find(({ cover }) => cover.dealId === dealId);
  if (!summary || !detachedCover?.rollCandidates.length) return <ResolvedCheck />;

  const { cover, amount, rollCandidates } = detachedCover;
  const isRelease = choice?.kind === 'release';
  // A sync can close the chosen position, which leaves nothing chosen.
  const successor =
    rollCandidates.find(
      ({ position }) => choice?.kind === 'carry' && choice.dealId === position.dealId,
    ) ?? null;
  const hasChoice = isRelease || successor !== null;
  const funds = hasChoice ? previewRollFix(summary, detachedCover, successor) : summary.funds;

  const saveChoice = () =>
    saveFix(() => resolveRoll(app, dealId, successor?.position.dealId ?? null));

  return (
    <Screen
      footer={
        <SaveButton
          label={isRelease ? 'Release cover' : 'Move cover'}
          isDisabled={!hasChoice}
          isBusy={isSaving}
          onPress={saveChoice}
        />
      }
    >
      <CheckIntro
        title={cover.position.name}
        message={`The ${formatExpiry(cover.position.expiry)} contract closed with ${formatTrimmedMoney(amount)} behind it. Where should that go?`}
      />
      <CardGroup label="Where the cover goes">
        {rollCandidates.map((candidate) => (
          <Card
            key={candidate.position.dealId}
            {...formatCandidate(candidate, summary.valuation.account.type)}
            isSelected={candidate === successor}
            onPress={() => setChoice({ kind: 'carry', dealId: candidate.position.dealId })}
          />
        ))}
        <Card
          label="Release it"
          detail="The position didn’t roll over"
          isSelected={isRelease}
          onPress={() => setChoice({ kind: 'release' })}
        />
      </CardGroup>
      <View>
        <FundsChangeRows before={summary.funds} after={funds} />
      </View>
    </Screen>
  );
}
