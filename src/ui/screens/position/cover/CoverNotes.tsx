import type { CoverValuation } from '../../../../domain/cover/cover-valuation';
import type { PositionValuation } from '../../../../domain/valuation/position-valuation';
import { formatMoney } from '../../../../format/money';
import { formatCoverPercent } from '../../../../format/ratios';
import { Footnote } from '../Footnote';

export function CoverNotes({
  valuation,
  cover,
}: {
  valuation: PositionValuation;
  cover: CoverValuation;
}) {
  const { margin } = valuation;
  const { isBelowMargin, isCapped, effectiveAmount, lossPercentOfCover } = cover;
  return (
    <>
      {lossPercentOfCover !== null && (
        <Footnote
          text={`The running loss is ${formatCoverPercent(lossPercentOfCover)} of this cover.`}
          tone={lossPercentOfCover >= 100 ? 'loss' : 'muted'}
        />
      )}
      {isBelowMargin && margin.isKnown && (
        <Footnote
          text={`IG already holds more than this as margin, about ${formatMoney(margin.value)}.`}
        />
      )}
      {isCapped && (
        <Footnote
          text={`Only ${formatMoney(effectiveAmount)} counts as set aside, because that is now the whole exposure.`}
        />
      )}
    </>
  );
}
