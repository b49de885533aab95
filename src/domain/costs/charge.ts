import type { Direction } from '../deal';
import type { Transaction } from '../transaction';

export const OVERNIGHT_KINDS = ['funding', 'adminFee', 'borrow'] as const;

export type OvernightKind = (typeof OVERNIGHT_KINDS)[number];

/** IG pools the interest on US and Canadian shares apart from other shares and indices. */
export type PoolRegion = 'usCanada' | 'other';

export type ChargeSubject =
  | { kind: 'market'; marketName: string }
  | { kind: 'pool'; region: PoolRegion; direction: Direction };

export interface OvernightCharge {
  kind: OvernightKind;
  subject: ChargeSubject;
  /** Null when the text holds no valid number of nights. */
  nightCount: number | null;
}

export type Classification =
  | OvernightCharge
  | { kind: 'closedTrade'; marketName: string }
  | { kind: 'commission' }
  | { kind: 'stopPremium' }
  /** A deposit, withdrawal, transfer or dividend. */
  | { kind: 'notCost' }
  | { kind: 'unclassified' };

export interface ClassifiedTransaction {
  transaction: Transaction;
  classification: Classification;
}

export function isOvernightCharge(
  classification: Classification,
): classification is OvernightCharge {
  return 'subject' in classification;
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Links a row to a position. IG's two copies of a name can differ in spacing and case. */
export function getMarketNameKey(marketName: string): string {
  return `market ${collapseWhitespace(marketName).toLowerCase()}`;
}

export function getSubjectKey(subject: ChargeSubject): string {
  return subject.kind === 'market'
    ? getMarketNameKey(subject.marketName)
    : `pool ${subject.region} ${subject.direction}`;
}
