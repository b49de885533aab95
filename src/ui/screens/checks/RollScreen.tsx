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
import { Screen } from '../../components/Screen';
import { useApp, useAppState } from '../../hooks/use-app';
import { useSave } from '../../hooks/use-save';
import type { ScreenProps } from '../../navigation/routes';
import { SaveButton } from '../../shared/SaveButton';
import { CheckIntro } from './CheckIntro';
import { ChoiceGroup } from './ChoiceGroup';
import { FundsChangeRows } from './FundsChangeRows';
import { ResolvedCheck } from './ResolvedCheck';

type RollChoice = { kind: 'carry'; dealId: string } | { kind: 'release' };

function formatCandidate({ position, terms }: PositionValuation, accountType: AccountType) {
  return {
    label: `Move it to ${formatExpiry(position.instrument.expiry)}`,
    detail: `${formatDeal(position, accountType, terms.details)} at ${formatPrice(position.level)}`,
  };
}

export function RollScreen({ route, navigation }: ScreenProps<'Roll'>) {
  const { dealId } = route.params;
  const app = useApp();
  const summary = useAppState((state) => state.summary);
  const { save, isSaving } = useSave();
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
    save(
      () => resolveRoll(app, dealId, successor?.position.dealId ?? null),
      () => navigation.goBack(),
    );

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
      <ChoiceGroup label="Where the cover goes">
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
      </ChoiceGroup>
      <View>
        <FundsChangeRows before={summary.funds} after={funds} />
      </View>
    </Screen>
  );
}
