import {
  buildAccount,
  buildInstrument,
  buildMarketDetails,
  buildPosition,
  buildValuation,
  serializeMoneyFigure,
} from '../../../test/builders/domain';
import { buildRisk } from '../../../test/builders/risk';

// IG's page also reduces margin for an ordinary stop. A UK retail account cannot go below the
// regulatory floor that way, so the app does not apply that reduction.
const MARGINS_URL = 'https://www.ig.com/sk/charges-and-fees/margins';
const GLOSSARY_PATH = 'glossary-trading-terms/deposit-margin-definition';
const MARGIN_EXPLAINED_URL = 'https://www.ig.com/au/learn-to-trade/margin-explained';
const MARGIN_INCREASE_URL = 'https://community.ig.com/forums/topic/3743-margin-increase/';

function valueExample({ price, marginPercent = '5', premium = null, ...positionOverrides }) {
  const instrument = buildInstrument({ lotSize: '1' });
  const marginBands = [{ maxSize: null, marginPercent, currency: 'GBP' }];
  const quote = { bid: price, offer: price };
  return buildValuation({
    account: buildAccount({ type: 'cfd' }),
    positions: [buildPosition({ instrument, quote, level: price, ...positionOverrides })],
    marketDetails: [
      buildMarketDetails({ instrument, marginBands, guaranteedStopPremium: premium }),
    ],
  }).positions[0];
}

describe('examples published by IG', () => {
  it.each([
    ['1000', '1.94', '5', '97.00', MARGINS_URL],
    ['80', '100', '5', '400.00', `https://www.ig.com/za/${GLOSSARY_PATH}`],
    ['1000', '14', '10', '1400.00', `https://www.ig.com/sg/${GLOSSARY_PATH}`],
    ['1000', '4.75', '5', '237.50', MARGIN_EXPLAINED_URL],
    ['10', '12500', '0.5', '625.00', MARGIN_INCREASE_URL],
    ['10', '12500', '1.5', '1875.00', MARGIN_INCREASE_URL],
  ])('%s at %s and %s%% needs margin of %s (%s)', (size, price, marginPercent, expectedMargin) => {
    const { margin } = valueExample({ size, price, marginPercent });
    expect(serializeMoneyFigure(margin)).toBe(expectedMargin);
  });

  it(`takes the loss at a guaranteed stop as margin when it is greater (${MARGINS_URL})`, () => {
    const { margin } = valueExample({
      size: '1000',
      price: '1.94',
      stopLevel: '1.83',
      isStopGuaranteed: true,
      premium: { value: '0.3', unit: 'percent' },
    });
    expect(serializeMoneyFigure(margin)).toBe('115.82');
  });

  it(`gives the profit of a share CFD (${MARGIN_EXPLAINED_URL})`, () => {
    const { profitLoss } = valueExample({ size: '1000', level: '4.75', price: '5' });
    expect(serializeMoneyFigure(profitLoss)).toBe('250.00');
  });

  // https://community.ig.com/forums/topic/2207-guaranteed-stop-margin/
  it('includes a premium in points in the loss at a guaranteed stop', () => {
    const { stop } = valueExample({
      size: '5',
      price: '7000',
      stopLevel: '6980',
      isStopGuaranteed: true,
      premium: { value: '1.8', unit: 'points' },
    });
    expect(serializeMoneyFigure(stop.profitLoss)).toBe('-109.00');
  });
});

// https://community.ig.com/forums/topic/11500-when-will-my-position-be-closedat-a-margin-call-level-of-100/
describe('IG figures quoted by customers', () => {
  it('reaches 75% after a loss of 4,775 and close-out after 4,850', () => {
    const thresholds = { marginCallPercent: '75', closeOutPercent: '50' };
    const [position] = buildRisk({ equity: 5000, marginUsed: 300 }, thresholds).positions;
    expect([position.marginCall.points, position.closeOut.points]).toEqual([-4775, -4850]);
  });

  it('uses 89.38% of equity', () => {
    const { equityUsedPercent } = buildRisk({ equity: 1986.58, marginUsed: 1775.65 });
    expect(equityUsedPercent).toBeCloseTo(89.38, 2);
  });
});
