import { formatProjectedLevel, formatStressState } from '../../../format/stress-text';
import { Card } from '../../components/Card';
import type { ScenarioOption } from './scenario-options';
import { APPEARANCE_BY_STATE } from './state-appearance';

interface ScenarioCardProps {
  option: ScenarioOption;
  isSelected?: boolean;
  onPress: () => void;
}

export function ScenarioCard({
  option: { name, summary, result },
  ...cardProps
}: ScenarioCardProps) {
  return (
    <Card
      label={name}
      detail={result.movedMarkets.length > 0 ? summary : `${summary} · no effect`}
      value={formatProjectedLevel(result.marginLevelPercent, result.isEstimate)}
      valueTone={APPEARANCE_BY_STATE[result.state].tone}
      valueDetail={
        result.state === 'fine' && !result.isNearMarginCall ? undefined : formatStressState(result)
      }
      {...cardProps}
    />
  );
}
