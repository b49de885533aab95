import { useState } from 'react';
import { View } from 'react-native';
import { previewCoverFix } from '../../../domain/check-fixes';
import { formatSize } from '../../../format/deals';
import { formatTrimmedMoney } from '../../../format/money';
import { formatCoverPercent } from '../../../format/ratios';
import { saveCovers } from '../../../state/covers';
import { Card } from '../../components/Card';
import { CardGroup } from '../../components/CardGroup';
import { ChangeRow } from '../../components/ChangeRow';
import { Screen } from '../../components/Screen';
import { useShowToast } from '../../components/ToastProvider';
import { useApp } from '../../hooks/use-app';
import type { ScreenProps } from '../../navigation/routes';
import { FundsChangeRows } from '../../common/FundsChangeRows';
import { SaveButton } from '../../common/SaveButton';
import { CheckIntro } from './CheckIntro';
import { ResolvedCheck } from './ResolvedCheck';
import { useCheckFix } from './use-check-fix';

export function PartialCloseScreen({ route }: ScreenProps<'PartialClose'>) {
  const { dealId } = route.params;
  const app = useApp();
  const { summary, saveFix, isSaving } = useCheckFix();
  const showToast = useShowToast();
  const [shouldKeepPercent, setShouldKeepPercent] = useState(true);
  const check = summary?.checks
    .filter((candidate) => candidate.kind === 'partialClose')
    .find(({ position }) => position.position.dealId === dealId);
  const position = summary?.positionByDealId.get(dealId);
  if (!summary || !check || !position?.cover) return <ResolvedCheck />;

  const { cover } = position;
  const { position: deal, terms } = position.valuation;
  const { previousSize, proportionalAmount } = check.partialClose;
  const formatDealSize = (size: string) =>
    formatSize({ ...deal, size }, summary.valuation.account.type, terms.details);
  const amount = shouldKeepPercent ? proportionalAmount : cover.amount;
  const preview = previewCoverFix(summary, position, amount);

  const saveChoice = () =>
    saveFix(
      () => saveCovers(app, [{ dealId, amount }]),
      () =>
        showToast({ message: `${formatTrimmedMoney(amount)} is behind ${deal.instrument.name}` }),
    );

  return (
    <Screen footer={<SaveButton label="Save cover" isBusy={isSaving} onPress={saveChoice} />}>
      <CheckIntro
        title={deal.instrument.name}
        message={`It went from ${formatDealSize(previousSize)} to ${formatDealSize(deal.size)}. How much should stay behind it?`}
      />
      <CardGroup label="Cover to keep">
        <Card
          label={'Keep the same cover\u00A0%'}
          detail="Shrinks with the position"
          value={formatTrimmedMoney(proportionalAmount)}
          isSelected={shouldKeepPercent}
          onPress={() => setShouldKeepPercent(true)}
        />
        <Card
          label="Keep the amount"
          detail="Nothing is released"
          value={formatTrimmedMoney(cover.amount)}
          isSelected={!shouldKeepPercent}
          onPress={() => setShouldKeepPercent(false)}
        />
      </CardGroup>
      <View>
        {cover.ratios && preview.cover.ratios && (
          <ChangeRow
            label="Cover"
            before={formatCoverPercent(cover.ratios.coverPercent)}
            after={formatCoverPercent(preview.cover.ratios.coverPercent)}
          />
        )}
        <FundsChangeRows before={summary.funds} after={preview.funds} />
      </View>
    </Screen>
  );
}
