import type { FreeFunds } from '../../../domain/cover/free-funds';
import { formatMoney } from '../../../format/money';
import { ChangeRow } from '../../components/ChangeRow';

function formatShortfall({ shortfall }: FreeFunds): string {
  return shortfall ? formatMoney(shortfall.amount) : 'None';
}

export function FundsChangeRows({ before, after }: { before: FreeFunds; after: FreeFunds }) {
  return (
    <>
      <ChangeRow
        label="Set aside"
        before={formatMoney(before.totalCover)}
        after={formatMoney(after.totalCover)}
      />
      <ChangeRow
        label="Free to trade"
        before={formatMoney(before.freeFunds)}
        after={formatMoney(after.freeFunds)}
        afterTone={after.shortfall ? undefined : 'accent'}
      />
      {(before.shortfall ?? after.shortfall) && (
        <ChangeRow
          label="Shortfall"
          before={formatShortfall(before)}
          after={formatShortfall(after)}
          afterTone={after.shortfall ? 'loss' : undefined}
        />
      )}
    </>
  );
}
