import { assessAccount } from '../../src/domain/account-assessment';
import { calculateAccountSummary } from '../../src/domain/account-summary';
import { IG_THRESHOLDS } from '../../src/domain/settings';
import { buildWidgetSnapshot } from '../../src/format/widget-snapshot';
import { buildCover, buildFunds, buildInstrument, buildPosition, buildValuation } from './domain';

/** Monday 14:30 in the local time zone, in which the widgets format times. */
export const SYNCED_AT = new Date(2027, 0, 11, 14, 30).getTime();

/** By default: equity 1,750.99, margin 500 and one long with a notional of 10,000. */
export function buildConnectedSnapshot({ covers = [], environment = 'live', ...overrides } = {}) {
  const valuation = buildValuation({ funds: buildFunds({ balance: 1750.99 }), ...overrides });
  const summary = calculateAccountSummary(assessAccount(valuation, IG_THRESHOLDS, []), covers, []);
  return buildWidgetSnapshot({ summary, syncedAt: SYNCED_AT, environment });
}

const option = buildPosition({
  dealId: 'OPTION1',
  instrument: buildInstrument({
    epic: 'OP.D.FTSE.CALL.IP',
    name: 'FTSE Call',
    type: 'OPT_INDICES',
  }),
});

export const CONNECTED_SNAPSHOTS = {
  filled: buildConnectedSnapshot(),
  demo: buildConnectedSnapshot({ environment: 'demo' }),
  noPositions: buildConnectedSnapshot({ positions: [], funds: buildFunds({ marginUsed: 0 }) }),
  marginCall: buildConnectedSnapshot({ funds: buildFunds({ balance: 379.5 }) }),
  closeOut: buildConnectedSnapshot({ funds: buildFunds({ balance: 180 }) }),
  tooMuchCover: buildConnectedSnapshot({ covers: [buildCover({ amount: '2000' })] }),
  unreachable: buildConnectedSnapshot({ funds: buildFunds({ balance: 123456789 }) }),
  estimated: buildConnectedSnapshot({ marketDetails: [] }),
  positionLeftOut: buildConnectedSnapshot({ positions: [buildPosition(), option] }),
  unknown: buildConnectedSnapshot({ positions: [option] }),
};
