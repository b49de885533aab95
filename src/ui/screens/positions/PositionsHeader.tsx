import { useNavigation } from '@react-navigation/native';
import { isNegative } from 'dinero.js';
import type { AccountSummary } from '../../../domain/account-summary';
import { formatShortMoney, formatSignedMoney, formatTrimmedMoney } from '../../../format/money';
import { formatCount } from '../../../format/text';
import { spacing } from '../../../theme/layout';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { Stack } from '../../components/Stack';
import { Stat, StatGroup } from '../../components/Stat';
import { TabHeader } from '../../components/TabHeader';
import { Text } from '../../components/Text';
import { FiguresNotice } from '../../common/FiguresNotice';
import { getProfitLossTone } from '../../common/position-row-content';

const BANNER_BY_STATE = {
  marginCall: { status: 'warning', title: 'On margin call' },
  closeOut: { status: 'danger', title: 'Close-out level reached' },
} as const;

function Totals({ summary: { exposure, funds, valuation, risk } }: { summary: AccountSummary }) {
  const { profitLoss } = valuation;
  const leftOutCount = risk.leftOut.positions.totalCount;
  return (
    <Stack gap={spacing.xs}>
      <StatGroup>
        <Stat
          label={exposure.isComplete ? 'Exposure' : 'Known exposure'}
          value={formatShortMoney(exposure.amount)}
        />
        <Stat label="Set aside" value={formatTrimmedMoney(funds.totalCover)} />
        <Stat
          label={isNegative(profitLoss) ? 'Running loss' : 'Running profit'}
          value={formatSignedMoney(profitLoss)}
          tone={getProfitLossTone(profitLoss)}
        />
      </StatGroup>
      {leftOutCount > 0 && (
        <Text variant="caption" tone="muted">
          {`Exposure and distances don’t fully count ${formatCount(leftOutCount, 'position')}.`}
        </Text>
      )}
    </Stack>
  );
}

export function PositionsHeader({ summary }: { summary: AccountSummary }) {
  const navigation = useNavigation();
  const { state } = summary.risk;
  const { unreadablePositionCount } = summary.valuation;
  return (
    <Stack gap={spacing.md}>
      <TabHeader
        title="Positions"
        action={<Chip label="Set all cover" onPress={() => navigation.navigate('SetAllCover')} />}
      />
      <FiguresNotice />
      {state !== 'fine' && (
        <Banner {...BANNER_BY_STATE[state]} message="IG could close any of these positions." />
      )}
      {unreadablePositionCount > 0 && (
        <Banner
          status="warning"
          title={`${formatCount(unreadablePositionCount, 'position')} couldn’t be read`}
          message="This list may be incomplete or out of date. Your cover is kept."
        />
      )}
      <Totals summary={summary} />
    </Stack>
  );
}
