import { View } from 'react-native';
import { isApproximateDistance, type AccountRisk } from '../../../domain/risk/account-risk';
import { formatAccountDistance, type ThresholdName } from '../../../format/distance-text';
import { formatMarginLevel } from '../../../format/ratios';
import { SplitLine } from '../../components/SplitLine';
import { joinSpokenParts } from '../../components/spoken-label';
import { Text } from '../../components/Text';

const TONE_BY_THRESHOLD = { marginCall: 'warning', closeOut: 'loss' } as const;

interface DistanceFigureProps {
  risk: AccountRisk;
  threshold: ThresholdName;
  align: 'left' | 'right';
}

function DistanceFigure({ risk, threshold, align }: DistanceFigureProps) {
  const distance = risk.distances[threshold];
  const { figure, caption } = formatAccountDistance(
    distance,
    threshold,
    isApproximateDistance(risk),
  );
  const { marginLevelPercent } = risk.model.valuation;
  const isLevelShown = distance.kind === 'atThreshold' && marginLevelPercent !== null;
  const detail = isLevelShown ? `Margin level ${formatMarginLevel(marginLevelPercent)}` : caption;
  const tone = TONE_BY_THRESHOLD[threshold];
  return (
    <View accessible role="group" aria-label={joinSpokenParts([figure, detail])}>
      <Text variant="figure" tone={risk.state === 'fine' ? 'text' : tone} align={align}>
        {figure}
      </Text>
      <Text variant="small" tone={tone} align={align}>
        {detail}
      </Text>
    </View>
  );
}

/** Shows one figure when the second would only repeat it. */
export function DistanceFigures({ risk }: { risk: AccountRisk }) {
  if (risk.state === 'closeOut') {
    return <DistanceFigure risk={risk} threshold="closeOut" align="left" />;
  }
  const marginCallFigure = <DistanceFigure risk={risk} threshold="marginCall" align="left" />;
  if (risk.distances.marginCall.kind === 'unknown') return marginCallFigure;
  return (
    <SplitLine
      start={marginCallFigure}
      end={<DistanceFigure risk={risk} threshold="closeOut" align="right" />}
    />
  );
}
