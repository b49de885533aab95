import type { Transaction } from '../transaction';
import {
  collapseWhitespace,
  type Classification,
  type ClassifiedTransaction,
  type OvernightCharge,
} from './charge';
import { parseNightCountFromDates, validateNightCount } from './night-count';

const CONVERSION_SUFFIX_PATTERN = /[ (-]{0,3}\bconverted at\b.*$/i;
const MARKET_CHARGE_PATTERN =
  /^Daily (Financing Adjustment|Admin Fee|FX Interest)\b.*? for (\d+) days? (.+)$/i;
const POOLED_CHARGE_PATTERN =
  /^(Long Interest|Short Interest|Stock Borrowing) for (US\/Can shares )?(\d.*)$/i;
const STOP_PREMIUM_PATTERN = /\bCRPREM\b/;
// Case-sensitive, because "Comm" also abbreviates words in market names.
const COMMISSION_CODE_PATTERN = /\bCOMM\b/;
const COMMISSION_PATTERN = /\bcommission\b/i;
const DIVIDEND_PATTERN = /^Adjustment for dividend\b/i;
const CAPITAL_PATTERN = /\b(deposit|withdrawal|funds transfer|card payment)\b/i;
const FEE_PATTERN = /\b(fee|charge|interest)s?\b/i;

const TRADE_TYPES = new Set(['DEAL', 'TRADE']);

function parseMarketCharge(text: string): OvernightCharge | null {
  const [, label, nightCount, marketName] = MARKET_CHARGE_PATTERN.exec(text) ?? [];
  if (!label || !marketName) return null;
  return {
    kind: label.toLowerCase() === 'admin fee' ? 'adminFee' : 'funding',
    subject: { kind: 'market', marketName },
    nightCount: validateNightCount(Number(nightCount)),
  };
}

function parsePooledCharge(text: string): OvernightCharge | null {
  const [, label, usCanadaLabel, dates] = POOLED_CHARGE_PATTERN.exec(text) ?? [];
  if (!label || !dates) return null;
  return {
    kind: label.toLowerCase() === 'stock borrowing' ? 'borrow' : 'funding',
    subject: {
      kind: 'pool',
      region: usCanadaLabel ? 'usCanada' : 'other',
      direction: label.toLowerCase() === 'long interest' ? 'buy' : 'sell',
    },
    nightCount: parseNightCountFromDates(dates),
  };
}

/** Funding and withdrawals share the type WITH, so the text decides. */
export function classifyTransaction({
  description,
  type,
}: Pick<Transaction, 'description' | 'type'>): Classification {
  const text = collapseWhitespace(description).replace(CONVERSION_SUFFIX_PATTERN, '');
  const overnightCharge = parseMarketCharge(text) ?? parsePooledCharge(text);
  if (overnightCharge) return overnightCharge;

  if (STOP_PREMIUM_PATTERN.test(text)) return { kind: 'stopPremium' };
  if (TRADE_TYPES.has(type)) return { kind: 'closedTrade', marketName: text };
  if (type === 'DIVIDEND' || DIVIDEND_PATTERN.test(text)) return { kind: 'notCost' };
  if (type === 'COMM' || COMMISSION_CODE_PATTERN.test(text) || COMMISSION_PATTERN.test(text)) {
    return { kind: 'commission' };
  }
  // A fee on a withdrawal is not the withdrawal itself, so it stays visible as unclassified.
  if (CAPITAL_PATTERN.test(text) && !FEE_PATTERN.test(text)) return { kind: 'notCost' };
  return { kind: 'unclassified' };
}

/** Parses each distinct text once, because a market's charge has the same text every night. */
export function classifyTransactions(
  transactions: readonly Transaction[],
): ClassifiedTransaction[] {
  const classificationByText = new Map<string, Classification>();
  return transactions.map((transaction) => {
    const text = `${transaction.type} ${transaction.description}`;
    const classification = classificationByText.get(text) ?? classifyTransaction(transaction);
    classificationByText.set(text, classification);
    return { transaction, classification };
  });
}
