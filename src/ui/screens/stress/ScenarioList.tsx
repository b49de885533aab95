import { View } from 'react-native';
import {
  formatProjectedLevel,
  formatStressCaveat,
  formatStressState,
} from '../../../format/stress-text';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { ScenarioOption } from './scenario-options';
import { APPEARANCE_BY_STATE } from './state-appearance';

function ScenarioCard({ option, onPress }: { option: ScenarioOption; onPress: () => void }) {
  const { name, summary, result } = option;
  const isClear = result.state === 'fine' && !result.isNearMarginCall;
  return (
    <Card
      label={name}
      detail={result.movedMarkets.length > 0 ? summary : `${summary} · none of your markets`}
      value={formatProjectedLevel(result.marginLevelPercent, result.isEstimate)}
      valueTone={APPEARANCE_BY_STATE[result.state].tone}
      valueDetail={isClear ? undefined : formatStressState(result)}
      onPress={onPress}
    />
  );
}

interface ScenarioListProps {
  options: readonly ScenarioOption[];
  currentLevelPercent: number | null;
  onSelect: (scenarioId: string) => void;
  onCreate: () => void;
}

export function ScenarioList({
  options,
  currentLevelPercent,
  onSelect,
  onCreate,
}: ScenarioListProps) {
  const caveat = options[0] && formatStressCaveat(options[0].result);
  return (
    <View>
      <SectionHeader
        title="Scenarios"
        subtitle={`Your margin level after each. Now: ${formatProjectedLevel(currentLevelPercent)}.`}
        action={{ label: 'Make your own', onPress: onCreate }}
      />
      <Stack>
        {caveat ? (
          <Text variant="small" tone="warning">
            {caveat}
          </Text>
        ) : null}
        {options.map((option) => (
          <ScenarioCard key={option.id} option={option} onPress={() => onSelect(option.id)} />
        ))}
      </Stack>
    </View>
  );
}
