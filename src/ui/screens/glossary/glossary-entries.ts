import type { GlossaryTopic } from './glossary-topics';

/** Each topic maps its terms, in reading order, to their definitions. */
export const DEFINITIONS_BY_TOPIC: Record<GlossaryTopic, Record<string, string>> = {
  funds: {
    'Free to trade':
      'What is left for a new trade once your cover and IG’s margin are taken out. It is never more than IG shows as available.',
    'Set aside':
      'All your cover added up. It stays set aside in full, so running losses come out of what is free to trade.',
    'Margin not covered':
      'Margin that IG holds beyond your cover: for positions with no cover, or with less cover than margin.',
    Shortfall:
      'How far free to trade would be below zero. Either you have set aside more than the account holds, or it is on margin call.',
    Balance: 'The cash in your IG account, before running profit or loss.',
    'Running profit or loss (P/L)':
      'What your open positions would make or lose if they closed at the current price.',
    Equity: 'Your balance plus running profit, or less running loss.',
    Available:
      'What IG would let you trade with: equity less margin. It knows nothing of your cover.',
  },
  cover: {
    Cover:
      'The money you choose to keep behind a position, as an amount or a percentage of its exposure. It is a record in this app: no money moves at IG.',
    Exposure:
      'The full value of a position at the current price. £4 a point at 10,000 is £40,000, so a 1% move makes or loses £400.',
    Leverage: 'Exposure divided by cover. 25% cover is 4× leverage, and 100% cover is 1×.',
    'Cover ends at':
      'The price at which the loss from your opening price equals your cover. “Covered to zero” means that even a fall to zero would lose no more.',
    'Capped cover':
      'Cover counts only up to the position’s exposure. If exposure falls below your amount, the rest is free until it rises again.',
    Premium:
      'The price of an option. It is not the option’s exposure, so cover on an option is an amount only.',
    'Released cover': 'When a position closes, its cover stops being set aside.',
    'Partial close':
      'Closing part of a position. Its cover stays the same amount until you change it.',
    Roll: 'When a dated contract is replaced by a later one of the same market, direction and size. Its cover carries over.',
  },
  margin: {
    Margin: 'The part of your equity that IG holds to keep a position open.',
    'Margin rate and tiers':
      'Margin is a percentage of exposure. IG raises the rate in steps, or tiers, as your total size in a market grows, pending orders included.',
    'Margin level':
      'Equity divided by margin. At 300% you have three times what IG requires. Higher is safer.',
    'Equity used':
      'IG’s own figure, which is margin level upside down: margin divided by equity. 100% is a margin call and 200% is close-out.',
    'Margin call':
      'When your margin level falls to 100%, so equity no longer exceeds margin. IG asks you to deposit or close positions, and may close them itself from here.',
    'Close-out': 'When your margin level falls to 50%. IG starts closing your positions.',
    'Your levels':
      'The app uses IG’s retail levels, 100% and 50%. If IG has given you others, change them in Account.',
    Hedge:
      'A buy and a sell in the same market. IG may hold less margin for the pair than for each alone.',
  },
  distances: {
    Distance:
      'The price move that would bring a margin call, when IG can ask for more money, or close-out, when it starts closing your positions.',
    'If all markets go against you':
      'How far every market you hold would have to move at once, each the way that hurts most, to reach a margin call or close-out.',
    'If only one market moves':
      'How far that market would have to move while the rest stand still. Markets often fall together, so the real distance can be much shorter.',
    'The distance bar':
      'The tick is now. Grey is the room you have, amber is a margin call and red is close-out.',
    '100%+':
      'Alone, this market would have to more than double, or it can’t get there even by falling to zero.',
    'Near close-out': 'A close-out distance under 5%, or the figure you set for alerts.',
    'Cover is not ring-fenced':
      'IG calls and closes your account as a whole. One position’s loss can use up the cover behind the others, and changing cover changes no distance.',
    'Closing order':
      'IG does not publish which positions it closes first, so at close-out any of them could go.',
    'Left out':
      'Options, knock-outs, binaries and positions that can’t be valued are not in any distance or stress test. Your real risk may be greater.',
    Points: 'The unit IG quotes a market in. At £4 a point, a move of 10 points is £40.',
  },
  exits: {
    Stop: 'An order to close a position at a worse price, to limit the loss. Distances ignore it, because the price can gap past it.',
    'Guaranteed stop':
      'A stop that fills at exactly its level, even in a gap. IG charges a premium if it is triggered.',
    'Take profit': 'An order to close a position at a better price. IG calls it a limit.',
    Gap: 'A jump from one price to another with no trading between, often overnight or on news.',
    'Pending order':
      'An order waiting at IG to open a position when the market reaches its level. The position will need margin.',
    'Free after they all open':
      'Free to trade, less the margin that your pending orders will need. Any cover you add comes on top.',
  },
  stress: {
    'Stress test':
      'What your account would look like after a price move. It is arithmetic, not a forecast, and exchange rates stay fixed.',
    Scenario:
      'Moves in several markets at once: a day from history, or your own. Markets it doesn’t name stay unmoved.',
    'FX pair':
      'The price of one currency in another, such as GBP/USD. A move in a currency moves every pair that includes it.',
    'Asset class':
      'A group of markets that a scenario moves together, such as indices or shares. A market’s own move overrides its class.',
    'Assumed move':
      'A move with no recorded figure for that day, such as a share taken to follow its index.',
    'Orders fill': 'Pending orders that the move passes open at their level and need margin.',
    'Stops hold':
      'Ordinary stops fill at exactly their level. That is the best case: in a gap they fill at a worse price.',
    'Margin call on the way':
      'The account would pass through a margin call before the move ends, even if a stop or take profit then lifts it out.',
    'At risk':
      'A position whose loss would exceed its cover. On margin call, every open position is at risk.',
    'Deposit needed':
      'What would bring the account back to the margin-call level. Margin is taken to grow when prices rise, and not to shrink when they fall.',
  },
  plans: {
    Plan: 'A trade you have sized here and will open at IG yourself. It sets no money aside until it is matched.',
    Size: 'How much you deal: an amount a point for a spread bet, or contracts or shares for a CFD. A plan’s size is rounded down.',
    Spread:
      'The gap between the buy and sell prices, which a new position shows as a loss. A plan lists it, and takes it from free to trade, when it is 1% of the amount or more.',
    'Minimum size': 'The smallest deal that IG accepts in a market.',
    Matched:
      'A new position has the plan’s market, direction and size, so the plan’s amount became its cover.',
    'Buy and sell':
      'A buy, or long, gains when the price rises. A sell, or short, gains when it falls. You buy at the offer and sell at the bid.',
    'Spread bet and CFD':
      'Two ways to trade a price on margin without owning the asset. IG keeps them in separate accounts, and so does this app.',
  },
  costs: {
    'Overnight funding':
      'Interest that IG charges, or sometimes pays, for each night you hold a position. One charge covers the weekend’s three nights.',
    'Funding rate':
      'Overnight funding as a yearly percentage of exposure. You enter it, or the app works it out from IG’s charges. A negative rate is paid to you.',
    'Blended rate':
      'An estimate from one charge that IG made for several markets together. It never replaces a rate you entered.',
    'Admin fee': 'IG’s own part of overnight funding, which it lists separately for some markets.',
    'Borrowing fee': 'A daily charge for borrowing a share that you have sold short.',
    Commission: 'A charge for opening or closing a share CFD. It is not an overnight charge.',
    'Stop premium':
      'What IG charges when a guaranteed stop is triggered. It is not an overnight charge.',
    'Overnight charges a day':
      'Your funding, admin fees and borrowing fees over the last 30 days, less any credits, as a daily average.',
    'Dated contract':
      'A future or forward with an expiry date. It has no overnight funding, because the cost is in its price. A daily bet has funding instead.',
    Unclassified: 'An entry in IG’s history that the app doesn’t recognise. No total includes it.',
  },
  data: {
    'Stale, or out of date':
      'The figures could not be refreshed, so they are from the time shown. Prices may have moved since.',
    'Estimate (≈)':
      'A figure that rests on an unknown margin, or on a price that isn’t live: the last one seen, one you typed or your opening price.',
    'Built-in rate':
      'An exchange rate that came with the app, used when IG gives none. It is only as recent as its date.',
    Checks: 'Comparisons of the app’s figures with IG’s, and anything that needs your attention.',
    Demo: 'IG’s practice account, with no real money. It has its own login and API key.',
    'API key':
      'A code from IG that lets an app use your account. This app only reads with it, and can’t trade.',
  },
};
