import { BrokerError } from '../domain/broker-error';
import { groupBy } from '../domain/collections';
import type { QuotedMarket } from '../domain/market';
import { UNKNOWN_EPIC_CODES } from './error-codes';

export type LoadMarkets = (epics: readonly string[]) => Promise<QuotedMarket[]>;

const MAX_BATCH_SIZE = 50;

/** Isolating two adjacent unknown epics in a full batch takes 8 refusals in a row. */
const OUTAGE_REFUSAL_COUNT = 9;

/** Excludes the comma in particular, which separates the epics of a batch. */
const EPIC_PATTERN = /^[\w.-]+$/;

function splitIntoBatches(epics: readonly string[], batchSize: number): string[][] {
  return Array.from({ length: Math.ceil(epics.length / batchSize) }, (_, index) =>
    epics.slice(index * batchSize, (index + 1) * batchSize),
  );
}

function isUnknownEpicError(error: unknown): boolean {
  return (
    error instanceof BrokerError && UNKNOWN_EPIC_CODES.some((code) => code === error.errorCode)
  );
}

/** Loads markets in batches, and bisects a batch that IG refuses because of an unknown epic. */
export function createMarketLoader(requestBatch: LoadMarkets): LoadMarkets {
  const unknownEpics = new Set<string>();
  // Bisection can exhaust the request allowance, so the next call resumes from these halves.
  const untestedHalfByEpic = new Map<string, string[]>();
  let consecutiveRefusalCount = 0;
  const isOutage = () => consecutiveRefusalCount >= OUTAGE_REFUSAL_COUNT;

  async function loadBatches(batches: string[][]): Promise<QuotedMarket[]> {
    const markets: QuotedMarket[] = [];
    for (const batch of batches) {
      if (isOutage()) break;
      markets.push(...((await requestMarkets(batch)) ?? (await bisectBatch(batch))));
    }
    return markets;
  }

  /** Returns null when IG refuses the batch because of an unknown epic. */
  async function requestMarkets(epics: string[]): Promise<QuotedMarket[] | null> {
    try {
      const markets = await requestBatch(epics);
      consecutiveRefusalCount = 0;
      for (const epic of epics) {
        untestedHalfByEpic.delete(epic);
        unknownEpics.delete(epic);
      }
      return markets.filter(({ details }) => epics.includes(details.instrument.epic));
    } catch (error) {
      if (!isUnknownEpicError(error)) throw error;
      consecutiveRefusalCount += 1;
      return null;
    }
  }

  async function bisectBatch(epics: string[]): Promise<QuotedMarket[]> {
    if (epics.every((epic) => unknownEpics.has(epic))) return [];
    if (epics.length === 1) {
      for (const epic of epics) unknownEpics.add(epic);
      return [];
    }
    const halves = splitIntoBatches(epics, Math.ceil(epics.length / 2));
    for (const half of halves) {
      for (const epic of half) untestedHalfByEpic.set(epic, half);
    }
    return loadBatches(halves);
  }

  return function loadMarkets(epics) {
    // Refusals during an outage say nothing about individual epics.
    if (isOutage()) {
      unknownEpics.clear();
      untestedHalfByEpic.clear();
      consecutiveRefusalCount = 0;
    }
    const validEpics = [...new Set(epics)].filter((epic) => EPIC_PATTERN.test(epic));
    const requestableEpics = validEpics.filter((epic) => !unknownEpics.has(epic));
    // A few epics can all be marked unknown before an outage is detected, so they are retried.
    const groups =
      requestableEpics.length === 0
        ? [validEpics]
        : [...groupBy(requestableEpics, (epic) => untestedHalfByEpic.get(epic)).values()];
    return loadBatches(groups.flatMap((group) => splitIntoBatches(group, MAX_BATCH_SIZE)));
  };
}
