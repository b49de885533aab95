import { useMemo } from 'react';
import { View } from 'react-native';
import { proposeCoverReduction } from '../../../domain/cover/bulk-cover';
import { formatPercent } from '../../../format/ratios';
import { formatCount } from '../../../format/text';
import { spacing } from '../../../theme/layout';
import { HeroFigure } from '../../components/HeroFigure';
import { ListScreen } from '../../components/ListScreen';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAppState } from '../../hooks/use-app';
import type { ScreenProps } from '../../navigation/routes';
import { FiguresNotice } from '../../common/FiguresNotice';
import { FundsChangeRows } from '../../common/FundsChangeRows';
import { NoFigures } from '../../common/NoFigures';
import { SaveButton } from '../../common/SaveButton';
import { COVER_CHANGE_LIST_PROPS, type CoverChangeItem } from './CoverChangeRow';
import { NoReduction } from './NoReduction';
import { useSaveCovers } from './use-save-covers';

export function ReduceCoversScreen({ navigation }: ScreenProps<'ReduceCovers'>) {
  const liveSummary = useAppState((state) => state.summary);
  const { summary, saveChanges, isSaving } = useSaveCovers(liveSummary, () => navigation.goBack());
  const reduction = useMemo(() => summary && proposeCoverReduction(summary), [summary]);

  if (!summary || !reduction) {
    return (
      <Screen>
        <FiguresNotice />
        {summary ? (
          <NoReduction funds={summary.funds} />
        ) : (
          <NoFigures
            connectTitle="No cover to reduce"
            connectMessage="Connect to IG to see your positions and their cover."
          />
        )}
      </Screen>
    );
  }

  const { changes, fundsAfter, reductionPercent } = reduction;
  const percentText = formatPercent(reductionPercent);
  const belowMarginCount = changes.filter(({ after }) => after.isBelowMargin).length;
  return (
    <ListScreen<CoverChangeItem>
      {...COVER_CHANGE_LIST_PROPS}
      data={changes}
      header={
        <Stack gap={spacing.md}>
          <FiguresNotice />
          <HeroFigure
            label="Reduce every cover by"
            major={percentText}
            caption="The least that ends your shortfall. Your positions and your risk at IG stay the same."
          />
          <View>
            <FundsChangeRows before={summary.funds} after={fundsAfter} />
          </View>
          {belowMarginCount > 0 && (
            <Text variant="small" tone="muted">
              {`${formatCount(belowMarginCount, 'cover')} will be below the margin that IG still holds.`}
            </Text>
          )}
          <SectionHeader title="New cover" />
        </Stack>
      }
      footer={
        <SaveButton
          label={`Reduce by ${percentText}`}
          isBusy={isSaving}
          onPress={() => saveChanges(changes, `Cover reduced by ${percentText}`)}
        />
      }
    />
  );
}
