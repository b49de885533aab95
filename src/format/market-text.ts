import { isDatedContract, type Instrument } from '../domain/market';
import { formatExpiry } from './deals';

const LABEL_BY_TYPE: ReadonlyMap<string, string> = new Map([
  ['INDICES', 'Index'],
  ['SHARES', 'Share'],
  ['COMMODITIES', 'Commodity'],
  ['RATES', 'Bond or rate'],
  ['SECTORS', 'Sector'],
]);

/** "Daily · Index", "Expires Mar 2027 · Share". IG's `CURRENCIES` includes gold, so has no label. */
export function formatContract({ expiry, type }: Pick<Instrument, 'expiry' | 'type'>): string {
  const expiryText = formatExpiry(expiry);
  return [
    isDatedContract({ expiry }) ? `Expires ${expiryText}` : expiryText,
    LABEL_BY_TYPE.get(type),
  ]
    .filter(Boolean)
    .join(' · ');
}
