import type { CoverEntryError } from '../domain/cover/cover-entry';
import { formatMoney } from './money';

export function formatCoverEntryError(error: CoverEntryError): string {
  switch (error.kind) {
    case 'notPositive':
      return 'Cover must be more than 0.';
    case 'percentAbove100':
      return 'Cover can’t be more than 100%.';
    case 'leverageBelow1':
      return 'Leverage can’t be less than 1×, which is full cover.';
    case 'aboveNotional':
      return `Cover can’t be more than the exposure, ${formatMoney(error.notional)}.`;
    case 'noNotional':
      return 'This position’s exposure is unknown, so enter an amount.';
  }
}
