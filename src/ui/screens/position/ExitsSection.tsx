import { memo } from 'react';
import { View } from 'react-native';
import type { Figure } from '../../../domain/figure';
import { createMoney, type Money } from '../../../domain/money';
import { calculateExitDistance } from '../../../domain/valuation/exit-distance';
import type { PositionValuation } from '../../../domain/valuation/position-valuation';
import { markEstimate } from '../../../format/estimate';
import { formatMoney, formatSignedMoney } from '../../../format/money';
import { formatPoints, formatPrice } from '../../../format/prices';
import { formatUnknownReason } from '../../../format/sources';
import { Row } from '../../components/Row';
import type { RowTextProps } from '../../components/RowText';
import { SectionHeader } from '../../components/SectionHeader';
import { getProfitLossTone } from '../../common/position-row-content';
import { Footnote } from './Footnote';

interface ExitProps {
  valuation: PositionValuation;
}

function formatResult(profitLoss: Figure<Money>): Omit<RowTextProps, 'label'> {
  if (!profitLoss.isKnown) {
    return {
      value: 'Unknown',
      valueTone: 'muted',
      valueDetail: formatUnknownReason(profitLoss.reason),
    };
  }
  const amount = profitLoss.value;
  return {
    value: formatSignedMoney(amount),
    valueTone: getProfitLossTone(amount),
    valueDetail: 'from opening',
  };
}

function formatPassedNote({ price }: PositionValuation): string {
  const subject = price.source === 'live' ? 'The price' : 'The price used';
  return `${subject} has already reached it, so distances don’t count on it. Check it at IG.`;
}

function formatPremiumNote({ stop, terms }: PositionValuation): string | null {
  if (!stop?.premium) return null;
  if (!stop.premium.isKnown) return 'IG’s premium is unknown, so it isn’t included.';
  const premium = createMoney(stop.premium.value, terms.accountCurrency);
  return `Includes IG’s ${formatMoney(premium)} premium if it triggers.`;
}

function ExitRow({ notes, ...text }: RowTextProps & { notes: string[] }) {
  const note = notes.join(' ');
  return (
    <Row {...text} spokenDetail={note}>
      {note ? <Footnote text={note} /> : null}
    </Row>
  );
}

function StopRow({ valuation }: ExitProps) {
  const { stop } = valuation;
  if (!stop) return <Row label="Stop" value="None" valueTone="muted" />;
  const { pointsFromOpening, remainingPoints } = calculateExitDistance(
    valuation,
    'stop',
    stop.level,
  );
  const side = pointsFromOpening.isNegative() ? 'below' : 'above';
  const notes = [
    formatPremiumNote(valuation),
    remainingPoints ? null : formatPassedNote(valuation),
  ];
  return (
    <ExitRow
      label={`${stop.premium ? 'Guaranteed stop' : 'Stop'} at ${formatPrice(stop.level)}`}
      detail={
        pointsFromOpening.isZero()
          ? 'At the opening price'
          : `${formatPoints(pointsFromOpening)} ${side} opening`
      }
      notes={notes.filter((note) => note !== null)}
      {...formatResult(stop.profitLoss)}
    />
  );
}

function TakeProfitRow({ valuation }: ExitProps) {
  const { limit, price } = valuation;
  if (!limit) return <Row label="Take profit" value="None" valueTone="muted" />;
  const { remainingPoints } = calculateExitDistance(valuation, 'takeProfit', limit.level);
  const isEstimate = price.source !== 'live';
  return (
    <ExitRow
      label={`Take profit at ${formatPrice(limit.level)}`}
      detail={
        remainingPoints
          ? markEstimate(`${formatPoints(remainingPoints)} to go`, isEstimate)
          : 'Already passed'
      }
      notes={remainingPoints ? [] : [formatPassedNote(valuation)]}
      {...formatResult(limit.profitLoss)}
    />
  );
}

export const ExitsSection = memo(function ExitsSection({ valuation }: ExitProps) {
  return (
    <View>
      <SectionHeader title="Exits at IG" />
      <StopRow valuation={valuation} />
      <TakeProfitRow valuation={valuation} />
    </View>
  );
});
