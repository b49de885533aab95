import { BrokerError } from '../domain/broker-error';
import { groupBy } from '../domain/collections';
import type { QuotedMarket } from '../domain/market';
import { UNKNOWN_EPIC_CODES } from './error-codes';

export type LoadMarkets = (epics: readonly string[]) => Promise<QuotedMarket[]>;

const MAX_BATCH_SIZE = 50;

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

  async function loadBatches(batches: string[][]): Promise<QuotedMarket[]> {
    const markets: QuotedMarket[] = [];
    for (const batch of batches) markets.push(...(await loadBatch(batch)));
    return markets;
  }

  async function loadBatch(epics: string[]): Promise<QuotedMarket[]> {
    try {
      const markets = await requestBatch(epics);
      for (const epic of epics) untestedHalfByEpic.delete(epic);
      return markets.filter(({ details }) => epics.includes(details.instrument.epic));
    } catch (error) {
      if (!isUnknownEpicError(error)) throw error;
      return bisectBatch(epics);
    }
  }

  async function bisectBatch(epics: string[]): Promise<QuotedMarket[]> {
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
    const requestableEpics = [...new Set(epics)].filter(
      (epic) => EPIC_PATTERN.test(epic) && !unknownEpics.has(epic),
    );
    const groups = groupBy(requestableEpics, (epic) => untestedHalfByEpic.get(epic));
    return loadBatches(
      [...groups.values()].flatMap((group) => splitIntoBatches(group, MAX_BATCH_SIZE)),
    );
  };
}
