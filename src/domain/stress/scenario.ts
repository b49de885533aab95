import type { DecimalString } from '../decimal';
import type { CurrencyCode } from '../money';

export const ASSET_CLASSES = [
  'index',
  'volatilityIndex',
  'share',
  'commodity',
  'bond',
  'preciousMetal',
  'crypto',
] as const;

/** Currency pairs have no class of their own here, because an FX move names a currency. */
export type AssetClass = (typeof ASSET_CLASSES)[number];

export type MoveTarget =
  | { kind: 'market'; marketKey: string; marketName: string }
  | { kind: 'assetClass'; assetClass: AssetClass }
  | { kind: 'currency'; currency: CurrencyCode };

export interface ScenarioMove {
  target: MoveTarget;
  /** Negative for a fall, and at least -100. */
  movePercent: DecimalString;
}

/** A scenario that the user built. */
export interface SavedScenario {
  id: string;
  name: string;
  moves: ScenarioMove[];
}
