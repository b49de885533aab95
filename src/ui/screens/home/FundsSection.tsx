import { useNavigation } from '@react-navigation/native';
import { isNegative, isPositive } from 'dinero.js';
import { StyleSheet, View } from 'react-native';
import type { AccountSummary } from '../../../domain/account-summary';
import { negateMoney } from '../../../domain/money';
import { formatMoney, formatMoneyParts, formatSignedMoney } from '../../../format/money';
import { spacing } from '../../../theme/layout';
import { HeroFigure } from '../../components/HeroFigure';
import { LegendRow } from '../../components/LegendRow';
import { LinkButton } from '../../components/LinkButton';
import { Stack } from '../../components/Stack';
import { ExplainButton } from '../../common/ExplainButton';
import { FundsBar } from '../../common/FundsBar';
import { getProfitLossTone } from '../../common/position-row-content';

const PHRASE_BY_CAUSE = { cover: 'short: too much is set aside', marginCall: 'short of margin' };

export function FundsSection({ summary: { funds, valuation } }: { summary: AccountSummary }) {
  const navigation = useNavigation();
  const { shortfall } = funds;
  const { profitLoss } = valuation;
  return (
    <Stack gap={spacing.md}>
      <HeroFigure
        label="Free to trade"
        {...formatMoneyParts(funds.freeFunds)}
        tone={isPositive(funds.freeFunds) ? 'accent' : 'text'}
        caption={
          shortfall
            ? `${formatMoney(shortfall.amount)} ${PHRASE_BY_CAUSE[shortfall.cause]}`
            : undefined
        }
        captionTone="loss"
      />
      <View style={styles.explanation}>
        <ExplainButton topic="funds" isAtRightEdge />
      </View>
      <FundsBar funds={funds} />
      <View>
        <LegendRow label="Balance at IG" value={formatMoney(valuation.balance)} />
        <LegendRow
          label={isNegative(profitLoss) ? 'Running loss' : 'Running profit'}
          value={formatSignedMoney(profitLoss)}
          valueTone={getProfitLossTone(profitLoss)}
        />
        <LegendRow
          label="Set aside"
          color="cover"
          value={formatMoney(negateMoney(funds.totalCover))}
        />
        <LegendRow
          label="Margin not covered"
          color="neutral"
          value={formatMoney(negateMoney(funds.uncoveredMargin))}
        />
        {shortfall?.cause === 'cover' && (
          <LinkButton label="Reduce cover" onPress={() => navigation.navigate('ReduceCovers')} />
        )}
      </View>
    </Stack>
  );
}

// Centres the button's touch target on the label of the hero figure.
const styles = StyleSheet.create({ explanation: { position: 'absolute', top: -11, right: 0 } });
