import type { FreeFunds } from '../../../domain/cover/free-funds';
import { formatMoney } from '../../../format/money';
import { ChangeRow } from '../../components/ChangeRow';

function formatShortfall({ shortfall }: FreeFunds): string {
  return shortfall ? formatMoney(shortfall.amount) : 'None';
}

/** The rows for the shortfall, if there is one before or after, and for the total set aside. */
export function FundsChange({ before, after }: { before: FreeFunds; after: FreeFunds }) {
  return (
    <>
      {(before.shortfall || after.shortfall) && (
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
    </>
  );
}
