import { isPositive } from 'dinero.js';
import { StyleSheet, View } from 'react-native';
import type { FreeFunds } from '../../../domain/cover/free-funds';
import { formatMoney, formatMoneyParts } from '../../../format/money';
import { spacing } from '../../../theme/layout';
import { HeroFigure } from '../../components/HeroFigure';
import { FundsBar } from '../../common/FundsBar';

/** `after` is undefined until a cover level is chosen. */
export function FundsPreview({ before, after }: { before: FreeFunds; after?: FreeFunds }) {
  const funds = after ?? before;
  return (
    <View style={styles.preview}>
      <HeroFigure
        label={
          after ? `Free to trade, from ${formatMoney(before.freeFunds)} to` : 'Free to trade now'
        }
        {...formatMoneyParts(funds.freeFunds)}
        tone={isPositive(funds.freeFunds) ? 'accent' : 'text'}
      />
      <FundsBar funds={funds} />
    </View>
  );
}

const styles = StyleSheet.create({ preview: { gap: spacing.sm, paddingBottom: spacing.md } });
