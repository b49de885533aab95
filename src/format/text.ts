import { formatNumber } from './digits';

/** Returns the form of a noun, or of a noun and its verb, that agrees with `count`. */
export function selectNoun(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** "1 position", "1,200 positions", or with both forms given "2 rates are". */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${formatNumber(count, { maxDecimals: 0 })} ${selectNoun(count, singular, plural)}`;
}

/** "A", "A and B", "A, B and C", "A, B and 3 more". A repeated name is listed once. */
export function formatNameList(names: readonly string[], maxItemCount = 3): string {
  const uniqueNames = [...new Set(names)];
  const visibleCount = Math.max(maxItemCount - 1, 1);
  const items =
    uniqueNames.length > maxItemCount
      ? [...uniqueNames.slice(0, visibleCount), `${uniqueNames.length - visibleCount} more`]
      : uniqueNames;
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** "All 1,200", or "See all" for one item: the link from a shortened list to the whole of it. */
export function formatAllLabel(count: number): string {
  return count === 1 ? 'See all' : `All ${formatNumber(count, { maxDecimals: 0 })}`;
}
