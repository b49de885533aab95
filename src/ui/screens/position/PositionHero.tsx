import { isNegative } from 'dinero.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Figure } from '../../../domain/figure';
import type { Money } from '../../../domain/money';
import type { PositionValuation } from '../../../domain/valuation/position-valuation';
import { isDatedContract } from '../../../domain/market';
import { formatExpiry } from '../../../format/deals';
import { formatMoney, formatMoneyParts } from '../../../format/money';
import {
  formatExchangeRate,
  formatExchangeRateSource,
  formatUnknownReason,
} from '../../../format/sources';
import { spacing } from '../../../theme/layout';
import { HeroFigure } from '../../components/HeroFigure';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getProfitLossTone } from '../../common/position-row-content';
import { Footnote } from './Footnote';

/** The navigation header truncates a longer name, so the screen repeats it in full. */
const MAX_HEADER_NAME_LENGTH = 24;

function ProfitLoss({ profitLoss }: { profitLoss: Figure<Money> }) {
  if (!profitLoss.isKnown) {
    const reason = formatUnknownReason(profitLoss.reason);
    return (
      <HeroFigure
        label="Running profit or loss"
        major="Unknown"
        tone="muted"
        caption={reason}
        captionTone="warning"
      />
    );
  }
  const parts = formatMoneyParts(profitLoss.value, { hasPlusSign: true });
  const label = isNegative(profitLoss.value) ? 'Running loss' : 'Running profit';
  return <HeroFigure label={label} tone={getProfitLossTone(profitLoss.value)} {...parts} />;
}

function listExposureParts({ terms, notional, margin, price }: PositionValuation): string[] {
  if (!terms.isLinear) return ['No exposure or margin figure for this product'];
  if (!notional.isKnown)
    return ['Exposure and margin unknown ·', formatUnknownReason(notional.reason)];
  const exposure = `Exposure ${price.source === 'live' ? '' : 'about '}${formatMoney(notional.value)}\u00A0·`;
  return margin.isKnown
    ? [exposure, `margin about ${formatMoney(margin.value)}`]
    : [exposure, 'margin unknown ·', formatUnknownReason(margin.reason)];
}

function formatConversion({ position, terms }: PositionValuation): string | null {
  if (!terms.exchangeRate.isKnown) return null;
  const rate = terms.exchangeRate.value;
  const source = formatExchangeRateSource(rate);
  return (
    source && `${formatExchangeRate(rate, position.currency, terms.accountCurrency)} · ${source}`
  );
}

export const PositionHero = memo(function PositionHero({
  valuation,
}: {
  valuation: PositionValuation;
}) {
  const { instrument } = valuation.position;
  const conversion = formatConversion(valuation);
  return (
    <Stack>
      {instrument.name.length > MAX_HEADER_NAME_LENGTH && (
        <Text weight="medium">{instrument.name}</Text>
      )}
      <ProfitLoss profitLoss={valuation.profitLoss} />
      <Stack gap={spacing.xs}>
        <View accessible style={styles.parts}>
          {listExposureParts(valuation).map((part) => (
            <Footnote key={part} text={part} />
          ))}
        </View>
        {conversion ? <Footnote text={conversion} /> : null}
        {isDatedContract(instrument) && (
          <Footnote text={`Expires ${formatExpiry(instrument.expiry)}`} />
        )}
      </Stack>
    </Stack>
  );
});

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
