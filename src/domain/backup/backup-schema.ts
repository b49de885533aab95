import * as v from 'valibot';
import type { AccountKey } from '../account';
import { getFundingRateKey, type FundingRate } from '../costs/funding-rate';
import { resolveFundingRateEntry } from '../costs/funding-rate-entry';
import type { Cover } from '../cover/cover';
import type { TypedPrice } from '../deal';
import { Decimal } from '../decimal';
import { isSupportedCurrency } from '../money';
import type { Plan } from '../plan/plan';
import { ASSET_CLASSES, type MoveTarget, type SavedScenario } from '../stress/scenario';
import { validateThresholds } from '../risk/thresholds';
import { isValidNearCloseOutPercent, type Settings, type Thresholds } from '../settings';

export const BACKUP_FORMAT = 'trading-position-tracker-backup';
export const BACKUP_VERSION = 1;

const MAX_TIMESTAMP = Date.UTC(9999, 0, 1);

// 13 integer digits keep an amount's minor units within the safe integer range.
const DECIMAL_PATTERN = /^-?\d{1,13}(\.\d{1,40})?$/;
const POSITIVE_PATTERN = /^[^-]*[1-9]/;

const DecimalSchema = v.pipe(v.string(), v.regex(DECIMAL_PATTERN));
const PositiveDecimalSchema = v.pipe(DecimalSchema, v.regex(POSITIVE_PATTERN));
const TimestampSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_TIMESTAMP));
const IdSchema = v.pipe(v.string(), v.nonEmpty());
const DirectionSchema = v.picklist(['buy', 'sell']);
const CurrencySchema = v.pipe(v.string(), v.check(isSupportedCurrency));

function createUniqueArraySchema<T>(itemSchema: v.GenericSchema<T>, getKey: (item: T) => string) {
  return v.pipe(
    v.array(itemSchema),
    v.check((items) => new Set(items.map(getKey)).size === items.length),
  );
}

const CoverSchema: v.GenericSchema<Cover> = v.object({
  dealId: IdSchema,
  amount: PositiveDecimalSchema,
  updatedAt: TimestampSchema,
  position: v.object({
    epic: IdSchema,
    name: v.string(),
    expiry: v.string(),
    marketId: v.nullable(v.string()),
    direction: DirectionSchema,
    size: PositiveDecimalSchema,
  }),
  releasedAt: v.nullable(TimestampSchema),
  rollCandidateDealIds: v.array(IdSchema),
});

const PlanSchema: v.GenericSchema<Plan> = v.object({
  id: IdSchema,
  epic: IdSchema,
  marketName: v.string(),
  expiry: v.string(),
  direction: DirectionSchema,
  amount: PositiveDecimalSchema,
  size: PositiveDecimalSchema,
  sizeStep: PositiveDecimalSchema,
  sizeUnit: v.picklist(['amount', 'contracts', 'shares']),
  currency: IdSchema,
  existingDealIds: v.array(IdSchema),
  createdAt: TimestampSchema,
  status: v.picklist(['open', 'matched', 'cancelled']),
  matchedDealId: v.nullable(IdSchema),
});

const FundingRateSchema: v.GenericSchema<FundingRate> = v.pipe(
  v.object({
    epic: IdSchema,
    direction: DirectionSchema,
    ratePercent: DecimalSchema,
    source: v.picklist(['user', 'charge', 'pooledCharge']),
    effectiveAt: TimestampSchema,
  }),
  // A rate that was derived from a charge is not subject to the entry range.
  v.check(
    (rate) =>
      rate.source !== 'user' ||
      resolveFundingRateEntry(rate, new Decimal(rate.ratePercent), rate.effectiveAt).isValid,
  ),
);

const TypedPriceSchema: v.GenericSchema<TypedPrice> = v.object({
  dealId: IdSchema,
  price: PositiveDecimalSchema,
  recordedAt: TimestampSchema,
});

const ThresholdsSchema: v.GenericSchema<Thresholds> = v.pipe(
  v.object({ marginCallPercent: PositiveDecimalSchema, closeOutPercent: PositiveDecimalSchema }),
  v.check((thresholds) => validateThresholds(thresholds) === null),
);

const MoveTargetSchema: v.GenericSchema<MoveTarget> = v.variant('kind', [
  v.object({ kind: v.literal('market'), marketKey: IdSchema, marketName: v.string() }),
  v.object({ kind: v.literal('assetClass'), assetClass: v.picklist(ASSET_CLASSES) }),
  v.object({ kind: v.literal('currency'), currency: CurrencySchema }),
]);

const MovePercentSchema = v.pipe(
  DecimalSchema,
  v.check((percent) => new Decimal(percent).isGreaterThanOrEqualTo(-100)),
);

const ScenarioSchema: v.GenericSchema<SavedScenario> = v.object({
  id: IdSchema,
  name: v.pipe(v.string(), v.nonEmpty()),
  moves: v.array(v.object({ target: MoveTargetSchema, movePercent: MovePercentSchema })),
});

const SettingsSchema: v.GenericSchema<Settings> = v.object({
  isAlertEnabled: v.object({
    marginCall: v.boolean(),
    nearCloseOut: v.boolean(),
    marginRateChange: v.boolean(),
  }),
  nearCloseOutPercent: v.pipe(
    PositiveDecimalSchema,
    v.check((percent) => isValidNearCloseOutPercent(new Decimal(percent))),
  ),
});

const AccountSchema = v.object({
  accountKey: v.custom<AccountKey>((key) => typeof key === 'string' && /^(live|demo):./.test(key)),
  covers: createUniqueArraySchema(CoverSchema, ({ dealId }) => dealId),
  plans: createUniqueArraySchema(PlanSchema, ({ id }) => id),
  fundingRates: createUniqueArraySchema(FundingRateSchema, getFundingRateKey),
  typedPrices: createUniqueArraySchema(TypedPriceSchema, ({ dealId }) => dealId),
  thresholds: ThresholdsSchema,
});

export const BackupHeaderSchema = v.object({ format: v.literal(BACKUP_FORMAT) });

export const NewerVersionSchema = v.object({
  version: v.pipe(v.number(), v.integer(), v.gtValue(BACKUP_VERSION)),
});

/** Parsing drops unknown keys. Accounts are a list, so that the file supplies no object key. */
export const BackupSchema = v.object({
  ...BackupHeaderSchema.entries,
  version: v.literal(BACKUP_VERSION),
  createdAt: TimestampSchema,
  settings: SettingsSchema,
  scenarios: createUniqueArraySchema(ScenarioSchema, ({ id }) => id),
  accounts: createUniqueArraySchema(AccountSchema, ({ accountKey }) => accountKey),
});

export type Backup = v.InferOutput<typeof BackupSchema>;
