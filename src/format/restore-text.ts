import { createAccountKey, type AccountKey } from '../domain/account';
import type {
  AccountRestorePreview,
  CoverChange,
  RestoreCounts,
  RestorePreview,
  ValueChange,
} from '../domain/backup/restore-preview';
import type { DecimalString } from '../domain/decimal';
import { createMoney, type CurrencyCode } from '../domain/money';
import type { Settings, Thresholds } from '../domain/settings';
import type { Connection } from '../domain/stored-data';
import { formatNumber } from './digits';
import { formatMoney } from './money';
import { formatPercent } from './ratios';

export type RestoreLine =
  | { type: 'heading'; label: string; detail?: string }
  | { type: 'count'; label: string; value: string }
  | { type: 'change'; label: string; before: string; after: string };

function createCountLines(label: string, counts: RestoreCounts): RestoreLine[] {
  const value = [
    { count: counts.addedCount, verb: 'added' },
    { count: counts.changedCount, verb: 'changed' },
    { count: counts.keptCount, verb: 'kept' },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, verb }) => `${formatNumber(count, { maxDecimals: 0 })} ${verb}`)
    .join(', ');
  return counts.addedCount + counts.changedCount > 0 ? [{ type: 'count', label, value }] : [];
}

function createChangeLines<T>(
  label: string,
  change: ValueChange<T> | null,
  formatValue: (value: T) => string,
): RestoreLine[] {
  if (!change) return [];
  const [before, after] = [formatValue(change.before), formatValue(change.after)];
  return before === after ? [] : [{ type: 'change', label, before, after }];
}

/** A backup holds no account currency, so `currency` is known only for a connected account. */
function createCoverLine(change: CoverChange, currency: CurrencyCode | undefined): RestoreLine {
  const formatAmount = (amount: DecimalString) =>
    currency
      ? formatMoney(createMoney(amount, currency))
      : formatNumber(amount, { minDecimals: 2, maxDecimals: 4 });
  return {
    type: 'change',
    label: change.isReleased ? `${change.marketName} (closed)` : change.marketName,
    before: change.before === null ? 'None' : formatAmount(change.before),
    after: formatAmount(change.after),
  };
}

function formatAccountKey(accountKey: AccountKey): string {
  return accountKey.replace(/^live:/, 'Account ').replace(/^demo:/, 'Demo account ');
}

function prependHeading(heading: RestoreLine, lines: RestoreLine[]): RestoreLine[] {
  return lines.length > 0 ? [heading, ...lines] : [];
}

function createAccountLines(preview: AccountRestorePreview, connection: Connection | null) {
  const account = connection?.accounts.find(
    ({ accountId }) => createAccountKey(connection.environment, accountId) === preview.accountKey,
  );
  const createThresholdLines = (label: string, key: keyof Thresholds) =>
    createChangeLines(label, preview.thresholdsChange, (value) => formatPercent(value[key]));
  const label = formatAccountKey(preview.accountKey);
  const detail = account?.name ?? 'Applies when you connect this account';
  return prependHeading({ type: 'heading', label, detail }, [
    ...createCountLines('Plans', preview.plans),
    ...createCountLines('Funding rates', preview.fundingRates),
    ...createCountLines('Typed prices', preview.typedPrices),
    ...createThresholdLines('Margin call level', 'marginCallPercent'),
    ...createThresholdLines('Close-out level', 'closeOutPercent'),
    ...createCountLines('Covers', preview.covers),
    ...preview.coverChanges.map((change) => createCoverLine(change, account?.currency)),
  ]);
}

function createSharedLines({ scenarios, settingsChange }: RestorePreview): RestoreLine[] {
  const createAlertLines = (label: string, kind: keyof Settings['isAlertEnabled']) =>
    createChangeLines(label, settingsChange, (value) =>
      value.isAlertEnabled[kind] ? 'On' : 'Off',
    );
  return prependHeading({ type: 'heading', label: 'All accounts' }, [
    ...createCountLines('Scenarios', scenarios),
    ...createAlertLines('Margin call alert', 'marginCall'),
    ...createAlertLines('Near close-out alert', 'nearCloseOut'),
    ...createChangeLines('Warn within', settingsChange, (value) =>
      formatPercent(value.nearCloseOutPercent),
    ),
    ...createAlertLines('Margin rate alert', 'marginRateChange'),
  ]);
}

/**
 * Lists what a restore changes, by account. Whatever stays the same is omitted. Covers come last,
 * because there can be hundreds of them.
 */
export function formatRestorePreview(
  preview: RestorePreview,
  connection: Connection | null,
): RestoreLine[] {
  return [
    ...createSharedLines(preview),
    ...preview.accounts.flatMap((account) => createAccountLines(account, connection)),
  ];
}
