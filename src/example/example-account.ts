import type { Deal, Position, WorkingOrder } from '../domain/deal';
import type { QuotedMarket } from '../domain/market';
import type { AccountSnapshot } from '../domain/stored-data';
import { EXAMPLE_MARKETS } from './example-markets';

const { ftse, us500, gold, apple, germany40, gsk, wallStreet, brent } = EXAMPLE_MARKETS;

export const EXAMPLE_OPENED_AT = Date.parse('2026-11-02T09:30:00Z');

type DealFields = Pick<Deal, 'dealId' | 'size' | 'level'>;

function createDeal({ details, quote }: QuotedMarket) {
  return {
    instrument: details.instrument,
    quote,
    direction: 'buy',
    currency: 'GBP',
    createdAt: EXAMPLE_OPENED_AT,
    isStopGuaranteed: false,
  } as const;
}

function createPosition(market: QuotedMarket, fields: DealFields & Partial<Position>): Position {
  return { ...createDeal(market), stopLevel: null, limitLevel: null, lastPrice: null, ...fields };
}

function createOrder(market: QuotedMarket, fields: DealFields): WorkingOrder {
  return { ...createDeal(market), stopDistancePoints: null, ...fields };
}

export const EXAMPLE_SNAPSHOT: AccountSnapshot = {
  account: { accountId: 'EXAMPLE', name: 'Spread bet', type: 'spreadBet', currency: 'GBP' },
  // The totals of the positions below. A test fails if an update of the bundled rates moves them.
  funds: { balance: '16000', profitLoss: '757.14', marginUsed: '5489.77', available: '11267.37' },
  positions: [
    createPosition(ftse, {
      dealId: 'POSITION1',
      size: '4',
      level: '9862',
      stopLevel: '9400',
      limitLevel: '10800',
    }),
    createPosition(us500, { dealId: 'POSITION2', size: '3', level: '7612' }),
    createPosition(gold, { dealId: 'POSITION3', size: '2', level: '3741.5', limitLevel: '4200' }),
    createPosition(apple, { dealId: 'POSITION4', size: '0.1', level: '35410' }),
    createPosition(germany40, {
      dealId: 'POSITION5',
      size: '0.6',
      level: '25890',
      direction: 'sell',
      stopLevel: '26900',
    }),
    createPosition(gsk, { dealId: 'POSITION6', size: '1', level: '1468' }),
    createPosition(wallStreet, {
      dealId: 'POSITION7',
      size: '0.1',
      level: '51500',
      currency: 'USD',
    }),
  ],
  orders: [
    createOrder(ftse, { dealId: 'ORDER1', size: '1', level: '9750' }),
    createOrder(brent, { dealId: 'ORDER2', size: '1', level: '7900' }),
  ],
  marketDetails: [ftse, us500, gold, apple, germany40, gsk, wallStreet, brent].map(
    (market) => market.details,
  ),
  unreadablePositionCount: 0,
  unreadableOrderCount: 0,
};
