import { StyleSheet, View } from 'react-native';
import { formatCheck } from '../../../format/check-text';
import { formatDeal } from '../../../format/deals';
import { spacing } from '../../../theme/layout';
import { ListScreen } from '../../components/ListScreen';
import { NavigationRow } from '../../components/NavigationRow';
import { useAppState } from '../../hooks/use-app';
import type { ScreenProps } from '../../navigation/routes';
import { CheckIntro } from './CheckIntro';
import { openPositionFix } from './get-check-fix';
import { ResolvedCheck } from './ResolvedCheck';

const MESSAGE_BY_KIND = {
  coverExhausted: 'Each has lost at least the money behind it. Open one to change its cover.',
  coverMissing: 'These take an amount rather than a percentage. Open one to set it.',
  priceMissing:
    'IG sent no price for these, so their figures are estimates. Open one to enter a price.',
};

/** Lists the positions of a check that names several, each of which is fixed on its own. */
export function CheckPositionsScreen({ route, navigation }: ScreenProps<'CheckPositions'>) {
  const { kind } = route.params;
  const summary = useAppState((state) => state.summary);
  const check = summary?.checks.find((candidate) => candidate.kind === kind);
  if (!summary || check?.kind !== kind) return <ResolvedCheck />;
  const { account, marginUsed } = summary.valuation;
  return (
    <ListScreen
      data={check.positions}
      keyExtractor={({ position }) => position.dealId}
      renderItem={({ item: { position, terms } }) => (
        <NavigationRow
          label={position.instrument.name}
          detail={formatDeal(position, account.type, terms.details)}
          onPress={() => openPositionFix(navigation, kind, position.dealId)}
        />
      )}
      header={
        <View style={styles.header}>
          <CheckIntro
            title={formatCheck(check, marginUsed).label}
            message={MESSAGE_BY_KIND[kind]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.xl } });
