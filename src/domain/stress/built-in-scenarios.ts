import type { DecimalString } from '../decimal';
import type { CurrencyCode } from '../money';
import type { CurrencyPair } from './asset-class';
import { NAMED_MARKETS, type NamedMarket } from './named-markets';
import type { MoveTarget } from './scenario';

export type BuiltInTarget =
  | MoveTarget
  | { kind: 'namedMarket'; market: NamedMarket }
  | { kind: 'currencyPair'; pair: CurrencyPair }
  | { kind: 'countryShares'; country: string }
  /** Each market makes its worst move of at most `movePercent`, up or down. */
  | { kind: 'worstMove' };

export interface BuiltInMove {
  label: string;
  target: BuiltInTarget;
  movePercent: DecimalString;
  /** `seen` was reported on the day, and `assumed` is taken from a related market. */
  basis: 'seen' | 'assumed' | 'hypothetical';
}

export interface BuiltInScenario {
  id: string;
  name: string;
  /** A few words for the scenario's card. */
  summary: string;
  /** Completes "Margin level if". */
  condition: string;
  description: string;
  moves: BuiltInMove[];
  /** The reports that the `seen` moves come from. */
  sourceUrls: string[];
}

function createSeenMove(key: keyof typeof NAMED_MARKETS, movePercent: DecimalString): BuiltInMove {
  const market = NAMED_MARKETS[key];
  const target = { kind: 'namedMarket', market } as const;
  return { label: market.label, target, movePercent, basis: 'seen' };
}

function createPairMove(
  base: CurrencyCode,
  quote: CurrencyCode,
  movePercent: DecimalString,
): BuiltInMove {
  const target = { kind: 'currencyPair', pair: { base, quote } } as const;
  return { label: `${base}/${quote}`, target, movePercent, basis: 'seen' };
}

function createCurrencyMove(
  label: string,
  currency: CurrencyCode,
  movePercent: DecimalString,
): BuiltInMove {
  return { label, target: { kind: 'currency', currency }, movePercent, basis: 'assumed' };
}

const HOME_SHARES = {
  ftse100: { country: 'GB', label: 'UK shares' },
  sp500: { country: 'US', label: 'US shares' },
  dax: { country: 'DE', label: 'German shares' },
  cac: { country: 'FR', label: 'French shares' },
  mib: { country: 'IT', label: 'Italian shares' },
  smi: { country: 'CH', label: 'Swiss shares' },
};

/** Returns the move of an index, and the assumption that its country's shares follow it. */
function createHomeIndexMoves(
  key: keyof typeof HOME_SHARES,
  movePercent: DecimalString,
): BuiltInMove[] {
  const { country, label } = HOME_SHARES[key];
  return [
    createSeenMove(key, movePercent),
    { label, target: { kind: 'countryShares', country }, movePercent, basis: 'assumed' },
  ];
}

function createEquityScenario(
  id: string,
  change: string,
  summary: string,
  movePercent: DecimalString,
): BuiltInScenario {
  const createMove = (label: string, assetClass: 'index' | 'share'): BuiltInMove => ({
    label,
    target: { kind: 'assetClass', assetClass },
    movePercent,
    basis: 'hypothetical',
  });
  return {
    id,
    name: `Shares and indices ${change}`,
    summary,
    condition: `shares and indices ${change}`,
    description: 'Every share and stock index moves together. Nothing else does.',
    moves: [createMove('Indices', 'index'), createMove('Shares', 'share')],
    sourceUrls: [],
  };
}

export const BUILT_IN_SCENARIOS: BuiltInScenario[] = [
  createEquityScenario('equities-fall-10', 'fall 10%', 'A sharp correction', '-10'),
  createEquityScenario('equities-fall-20', 'fall 20%', 'A bear market', '-20'),
  createEquityScenario('equities-rise-10', 'rise 10%', 'A strong rally', '10'),
  {
    id: 'every-market-against-5',
    name: 'Every market 5% against you',
    summary: 'All at the same time',
    condition: 'every market moves 5% against you',
    description: 'Each market moves up to 5%, whichever way hurts you most.',
    moves: [
      {
        label: 'Every market, against you',
        target: { kind: 'worstMove' },
        movePercent: '5',
        basis: 'hypothetical',
      },
    ],
    sourceUrls: [],
  },
  {
    id: '1987-10-19',
    name: 'Black Monday',
    summary: '19 October 1987',
    condition: '19 October 1987 repeats',
    description: 'Wall Street lost more than a fifth in a day.',
    moves: [
      createSeenMove('dow', '-22.6'),
      ...createHomeIndexMoves('sp500', '-20.4'),
      ...createHomeIndexMoves('ftse100', '-10.8'),
      ...createHomeIndexMoves('dax', '-9.4'),
    ],
    sourceUrls: [
      'https://www.reuters.com/article/us-usa-markets-1987-stocks/factbox-some-global-details-of-black-monday-1987-idUSN1924752520071020',
    ],
  },
  {
    id: '2015-01-15',
    name: 'Swiss franc shock',
    summary: '15 January 2015',
    condition: '15 January 2015 repeats',
    description: 'The franc’s cap was dropped. Currencies are at the day’s lows.',
    moves: [
      createPairMove('EUR', 'CHF', '-28.4'),
      createPairMove('USD', 'CHF', '-27.5'),
      createPairMove('GBP', 'CHF', '-23.7'),
      // The franc's rise that a fall of 28.4% in EUR/CHF implies.
      createCurrencyMove('The franc against other currencies', 'CHF', '39.7'),
      ...createHomeIndexMoves('smi', '-8.7'),
    ],
    sourceUrls: [
      'http://www.currencymatters.co.uk/blog/currency-news/2015/01/16/swiss-national-bank-snb-discontinues-minimum-exchange-rate/',
      'http://billiontrader.com/swiss-franc-soars-after-central-bank-drops-cap/',
      'https://www.marmoremena.com/en/reports/swiss-franc-what-happened-bilingual/',
    ],
  },
  {
    id: '2016-06-24',
    name: 'Brexit vote',
    summary: '24 June 2016',
    condition: '24 June 2016 repeats',
    description: 'The pound and shares fell, and gold rose. Oil is at the day’s low.',
    moves: [
      createPairMove('GBP', 'USD', '-8'),
      createPairMove('GBP', 'EUR', '-6'),
      createCurrencyMove('The pound against other currencies', 'GBP', '-8'),
      ...createHomeIndexMoves('ftse100', '-3.2'),
      ...createHomeIndexMoves('dax', '-6.8'),
      ...createHomeIndexMoves('cac', '-8'),
      ...createHomeIndexMoves('sp500', '-3.6'),
      createSeenMove('dow', '-3.4'),
      createSeenMove('nasdaq', '-4.1'),
      createSeenMove('vix', '49'),
      createSeenMove('gold', '4.7'),
      createSeenMove('oil', '-5.2'),
      createSeenMove('lloyds', '-21'),
      createSeenMove('taylorWimpey', '-29.3'),
    ],
    sourceUrls: [
      'https://uk.finance.yahoo.com/news/stocks-plummet-brexit-punishes-global-212400792.html',
      'http://www.streetinsider.com/Forex/STOCKS+PLUNGE+ON+BREXIT/11770376.html',
      'https://feeds.bbci.co.uk/news/live/business-36561095?page=2',
      'https://degreesatcapella.com/2016/06/27/markets-ftse-100-claws-back-some-of-its-early-losses',
      'https://mondovisione.com/news/britain-opts-for-brexit-global-markets-in-turmoil-pound-collapses-2016624',
      'https://www.huffingtonpost.co.uk/2016/06/24/100bn-wiped-off-ftse-100-and-pound-tumbles-after-brexit-vote_n_10666292.html',
    ],
  },
  {
    id: '2020-03-12',
    name: 'Covid crash',
    summary: '12 March 2020',
    condition: '12 March 2020 repeats',
    description: 'Shares, gold and bitcoin all fell together.',
    moves: [
      ...createHomeIndexMoves('ftse100', '-10.9'),
      ...createHomeIndexMoves('dax', '-12.2'),
      ...createHomeIndexMoves('cac', '-12.2'),
      ...createHomeIndexMoves('mib', '-16.9'),
      ...createHomeIndexMoves('sp500', '-9.51'),
      createSeenMove('dow', '-9.99'),
      createSeenMove('nasdaq', '-9.43'),
      createSeenMove('gold', '-4'),
      createSeenMove('bitcoin', '-40'),
    ],
    sourceUrls: [
      'https://www.tellerreport.com/news/2020-03-12---bags-sink--piazza-affari--16-9%25-.SyM6Hbx_HU.html',
      'https://cryptopotato.com/coronavirus-madness-continues-bitcoin-price-crashes-below-4300-over-40-daily-loss/?amp',
    ],
  },
  {
    id: '2025-04-09',
    name: 'Tariff pause rally',
    summary: '9 April 2025',
    condition: '9 April 2025 repeats',
    description: 'US shares leapt, which hurt anyone who had sold them.',
    moves: [
      ...createHomeIndexMoves('sp500', '9.52'),
      createSeenMove('dow', '7.87'),
      createSeenMove('nasdaq', '12.02'),
    ],
    sourceUrls: [
      'https://der-markt.net/finanzen/trump-bringt-boersen-zum-hoehenflug-zollpause-entfesselt-aktien-rausch/en',
    ],
  },
];
