import type { Decimal, DecimalString } from './decimal';

/** Margin levels in percent, with `0 < closeOutPercent < marginCallPercent`. */
export interface Thresholds {
  marginCallPercent: DecimalString;
  closeOutPercent: DecimalString;
}

export const IG_THRESHOLDS: Thresholds = { marginCallPercent: '100', closeOutPercent: '50' };

export type AlertKind = 'marginCall' | 'nearCloseOut' | 'marginRateChange';

export interface Settings {
  isAlertEnabled: Record<AlertKind, boolean>;
  /** A close-out distance below this percentage is "near close-out". */
  nearCloseOutPercent: DecimalString;
}

export const DEFAULT_SETTINGS: Settings = {
  isAlertEnabled: { marginCall: false, nearCloseOut: false, marginRateChange: false },
  nearCloseOutPercent: '5',
};

export function isValidNearCloseOutPercent(percent: Decimal): boolean {
  return percent.isGreaterThan(0) && percent.isLessThanOrEqualTo(100);
}
