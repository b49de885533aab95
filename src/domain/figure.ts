export type UnknownReason =
  | 'marketDetailsUnavailable'
  | 'priceUnavailable'
  | 'exchangeRateUnavailable'
  | 'contractSizeUnavailable'
  /** An option, knock-out or binary, whose value does not follow its market in a straight line. */
  | 'notLinear'
  | 'orderMarginUnknown'
  | 'positionsLeftOut'
  | 'fundingRateMissing';

export interface Known<T> {
  isKnown: true;
  value: T;
}

export interface Unknown {
  isKnown: false;
  reason: UnknownReason;
}

/** A calculated value, or the reason that it cannot be calculated. Unknown is never 0 or NaN. */
export type Figure<T> = Known<T> | Unknown;

export function createKnown<T>(value: T): Known<T> {
  return { isKnown: true, value };
}

export function createUnknown(reason: UnknownReason): Unknown {
  return { isKnown: false, reason };
}

export function mapFigure<T, U>(figure: Figure<T>, transform: (value: T) => U): Figure<U> {
  return figure.isKnown ? createKnown(transform(figure.value)) : figure;
}

export function getKnownValues<T>(figures: readonly Figure<T>[]): T[] {
  return figures.filter((figure) => figure.isKnown).map((figure) => figure.value);
}
