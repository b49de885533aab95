import { compare } from 'dinero.js';
import { groupBy } from '../collections';
import { getMinorUnits, type CurrencyCode, type Money } from '../money';
import { getSubjectKey, OVERNIGHT_KINDS, type ChargeSubject, type OvernightKind } from './charge';
import { calculateChargeTotals, type OvernightEntry } from './charge-entries';

/** The compact split has this many rows at most, including the one for other markets. */
const COMPACT_ROW_COUNT = 3;

export interface SubjectCost {
  /** Null is the row for all other markets. */
  subject: ChargeSubject | null;
  /** Negative for a credit. */
  cost: Money;
  /** The share of the rows that are net costs. It is 0 for a credit. */
  sharePercent: number;
}

export interface ChargeSplit {
  /** Every market and pool, highest cost first. */
  bySubject: SubjectCost[];
  /** `bySubject` with its tail merged into one row. */
  compactBySubject: SubjectCost[];
  /** Only the kinds that were charged. */
  byKind: { kind: OvernightKind; cost: Money }[];
}

function addSharePercents(rows: readonly Omit<SubjectCost, 'sharePercent'>[]): SubjectCost[] {
  const getDebit = (cost: Money) => Math.max(0, getMinorUnits(cost));
  const totalDebit = rows.reduce((total, { cost }) => total + getDebit(cost), 0);
  return rows.map(({ subject, cost }) => ({
    subject,
    cost,
    sharePercent: totalDebit > 0 ? (getDebit(cost) * 100) / totalDebit : 0,
  }));
}

export function splitCharges(
  entries: readonly OvernightEntry[],
  currency: CurrencyCode,
): ChargeSplit {
  const sumCosts = (rows: readonly OvernightEntry[]) =>
    calculateChargeTotals(rows, currency).overnight;

  const subjects = [...groupBy(entries, ({ charge }) => getSubjectKey(charge.subject)).values()]
    .map((rows) => ({ subject: rows[0]?.charge.subject ?? null, cost: sumCosts(rows), rows }))
    .sort((a, b) => compare(b.cost, a.cost));
  const otherEntries = subjects.slice(COMPACT_ROW_COUNT - 1).flatMap(({ rows }) => rows);
  const compactSubjects =
    subjects.length > COMPACT_ROW_COUNT
      ? [
          ...subjects.slice(0, COMPACT_ROW_COUNT - 1),
          { subject: null, cost: sumCosts(otherEntries) },
        ]
      : subjects;

  const entriesByKind = groupBy(entries, ({ charge }) => charge.kind);
  return {
    bySubject: addSharePercents(subjects),
    compactBySubject: addSharePercents(compactSubjects),
    byKind: OVERNIGHT_KINDS.flatMap((kind) => {
      const rows = entriesByKind.get(kind);
      return rows ? { kind, cost: sumCosts(rows) } : [];
    }),
  };
}
