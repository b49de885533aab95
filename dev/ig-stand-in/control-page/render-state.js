import { renderOptions, renderTable } from './elements.js';

const toOption = (value) => [value, value];
const describeMarket = ({ instrumentName, expiry }) =>
  expiry === 'DFB' || expiry === '-' ? instrumentName : `${instrumentName} ${expiry}`;
const toPositionOption = ({ position, market }) => [
  position.dealId,
  `${describeMarket(market)} · ${position.dealId}`,
];

function renderOptionLists(state, account) {
  const optionLists = {
    fixtures: state.fixtureNames.map(toOption),
    faults: Object.entries(state.faultLabels).map(([name, label]) => [name, `${name} · ${label}`]),
    routes: [['', 'default'], ...state.routeNames.map(toOption)],
    directions: ['BUY', 'SELL'].map(toOption),
    stopTypes: [
      ['false', 'Ordinary'],
      ['true', 'Guaranteed'],
    ],
    markets: account.markets.map((market) => [market.epic, describeMarket(market)]),
    positions: account.positions.map(toPositionOption),
    closedPositions: account.closedPositions.map(toPositionOption),
    orders: account.workingOrders.map(({ workingOrderData: { dealId }, marketData }) => [
      dealId,
      `${describeMarket(marketData)} · ${dealId}`,
    ]),
  };
  for (const select of document.querySelectorAll('select[data-option-list]')) {
    renderOptions(select, optionLists[select.dataset.optionList]);
  }
}

function renderAccount({ account, positions, workingOrders }) {
  const { balance, profitLoss, deposit, available } = account.balance;
  renderTable('balance', [
    {
      Currency: account.currency,
      Balance: balance,
      'Running P/L': profitLoss,
      Margin: deposit,
      Available: available,
    },
  ]);
  renderTable(
    'positions',
    positions.map(({ position, market }) => ({
      Market: describeMarket(market),
      Deal: `${position.direction} ${position.size}`,
      Opened: position.level,
      Bid: market.bid,
      Offer: market.offer,
      Stop: position.controlledRisk ? `${position.stopLevel} guaranteed` : position.stopLevel,
      Limit: position.limitLevel,
    })),
  );
  renderTable(
    'orders',
    workingOrders.map(({ workingOrderData: order, marketData }) => ({
      Market: describeMarket(marketData),
      Deal: `${order.direction} ${order.orderSize}`,
      Type: order.orderType,
      Level: order.orderLevel,
    })),
  );
}

function renderConnection(state, { username, password, apiKey, requestsPerMinute }) {
  renderTable('credentials', [{ Username: username, Password: password, 'API key': apiKey }]);
  renderTable('connection', [
    {
      Fixture: state.fixtureName,
      'Requests a minute': requestsPerMinute ?? 'unlimited',
      'Held responses': state.isHolding ? state.heldResponseCount : 'off',
      Faults: state.faults.map(({ name }) => name).join(', ') || 'none',
    },
  ]);
  renderTable(
    'requests',
    state.recentRequests.map((request) => ({
      'Time (UTC)': new Date(request.timeMs).toISOString().slice(11, 19),
      Environment: request.environment,
      Account: request.accountId,
      Request: `${request.method} ${request.path}`,
      Version: request.version,
      Status: request.status,
    })),
  );
}

export function renderState(state, environmentSelect, accountSelect) {
  const environment = state.environments.find(
    (candidate) => candidate.environment === environmentSelect.value,
  );
  renderOptions(
    accountSelect,
    environment.accounts.map(({ account }) => [
      account.accountId,
      `${account.accountName} · ${account.accountId}`,
    ]),
  );
  const account = environment.accounts[accountSelect.selectedIndex];
  renderConnection(state, environment);
  renderAccount(account);
  renderOptionLists(state, account);
}
