import type { FreeFunds } from '../../domain/cover/free-funds';
import { formatMoney } from '../../format/money';
import { ChangeRow } from '../components/ChangeRow';

interface FundsChangeRowsProps {
  before: FreeFunds;
  after: FreeFunds;
  /** False where the screen's hero figure is free to trade. */
  isFreeFundsShown?: boolean;
}

function formatShortfall({ shortfall }: FreeFunds): string {
  return shortfall ? formatMoney(shortfall.amount) : 'None';
}

export function FundsChangeRows({ before, after, isFreeFundsShown = true }: FundsChangeRowsProps) {
  return (
    <>
      {(before.shortfall ?? after.shortfall) && (
        <ChangeRow
          label="Shortfall"
          before={formatShortfall(before)}
          after={formatShortfall(after)}
          afterTone={after.shortfall ? 'loss' : 'text'}
        />
      )}
      <ChangeRow
        label="Set aside"
        before={formatMoney(before.totalCover)}
        after={formatMoney(after.totalCover)}
      />
      {isFreeFundsShown && (
        <ChangeRow
          label="Free to trade"
          before={formatMoney(before.freeFunds)}
          after={formatMoney(after.freeFunds)}
          afterTone={after.shortfall ? 'text' : 'accent'}
        />
      )}
    </>
  );
}
