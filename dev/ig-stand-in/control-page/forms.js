const createSelectField = (name, label, optionList) => ({ name, label, optionList });
const createTextField = (name, label, placeholder) => ({ name, label, placeholder });
const createNumberField = (name, label, placeholder) => ({
  name,
  label,
  placeholder,
  parse: Number,
});
/** An empty value is sent as `null`; other empty fields are omitted. */
const createNullableField = (...parameters) => ({
  ...createNumberField(...parameters),
  emptyValue: null,
});

/** Parses "200:5, 1000:10, 15": upper size and margin percentage, the last without a size. */
function parseTiers(text) {
  return text.split(',').map((tier) => {
    const [margin, max = null] = tier.split(':').map(Number).reverse();
    return { max, margin };
  });
}

const MARKET = createSelectField('epic', 'Market', 'markets');
const POSITION = createSelectField('dealId', 'Position', 'positions');
const DIRECTION = createSelectField('direction', 'Direction', 'directions');
const ROUTE = createSelectField('route', 'Route', 'routes');
const SIZE = createNumberField('size', 'Size');
const EXIT_LEVEL = createNullableField('level', 'Level', 'remove');
const STOP_TYPE = { ...createSelectField('isGuaranteed', 'Type', 'stopTypes'), parse: JSON.parse };

/** `targetKeys` are the header selections that a group's controls receive. Rows: control, button, fields. */
export const FORM_GROUPS = [
  {
    title: 'Fixture',
    targetKeys: [],
    forms: [
      [
        'loadFixture',
        'Load fixture',
        createSelectField('fixture', 'Fixture, for both environments', 'fixtures'),
      ],
    ],
  },
  {
    title: 'Markets',
    targetKeys: ['environment', 'accountId'],
    forms: [
      ['movePrice', 'Move price', MARKET, createNumberField('percent', 'Percent', '-5')],
      ['setPrice', 'Set price', MARKET, createNullableField('level', 'Bid', 'no price')],
      [
        'setMarginTiers',
        'Set margin tiers',
        MARKET,
        { ...createTextField('tiers', 'Size:margin %', '200:10, 20'), parse: parseTiers },
      ],
      ['removeMarketDetails', 'Remove details', MARKET],
      ['restoreMarketDetails', 'Restore details', MARKET],
    ],
  },
  {
    title: 'Deals',
    targetKeys: ['environment', 'accountId'],
    forms: [
      [
        'openPosition',
        'Open position',
        MARKET,
        DIRECTION,
        SIZE,
        createNumberField('level', 'Level', 'quote'),
      ],
      ['closePosition', 'Close position', POSITION, createNumberField('size', 'Size', 'all')],
      [
        'reopenPosition',
        'Reopen position',
        createSelectField('dealId', 'Closed position', 'closedPositions'),
      ],
      [
        'rollPosition',
        'Roll position',
        POSITION,
        createTextField('expiry', 'New expiry', 'JUN-27'),
      ],
      ['setStop', 'Set stop', POSITION, STOP_TYPE, EXIT_LEVEL],
      ['setLimit', 'Set limit', POSITION, EXIT_LEVEL],
      ['addOrder', 'Add order', MARKET, DIRECTION, SIZE, createNumberField('level', 'Level')],
      ['removeOrder', 'Remove order', createSelectField('dealId', 'Order', 'orders')],
    ],
  },
  {
    title: 'Cash',
    targetKeys: ['environment', 'accountId'],
    forms: [
      ['setBalance', 'Set balance', createNumberField('balance', 'Balance')],
      [
        'addTransaction',
        'Add transaction',
        createTextField('instrumentName', 'Text'),
        createNumberField('amount', 'Amount', '-2.40'),
      ],
    ],
  },
  {
    title: 'Faults and sessions',
    targetKeys: ['environment'],
    forms: [
      [
        'injectFault',
        'Inject fault',
        createSelectField('name', 'Fault', 'faults'),
        ROUTE,
        createNumberField('requestCount', 'Requests', 'all'),
      ],
      ['changePassword', 'Change password', createTextField('password', 'Password')],
      [
        'setAllowance',
        'Set allowance',
        createNullableField('requestsPerMinute', 'Requests a minute', 'unlimited'),
      ],
      ['expireTokens', 'Expire tokens'],
    ],
  },
  {
    title: 'Server',
    targetKeys: [],
    forms: [
      ['holdResponses', 'Hold responses', ROUTE],
      ['releaseResponses', 'Release responses'],
      ['clearFaults', 'Clear faults'],
      ['clearRequests', 'Clear requests'],
      ['reset', 'Reset everything'],
    ],
  },
];
