import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { SectionHeader } from '../../components/SectionHeader';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { ScenarioOption } from './scenario-options';

function MoveBadges({ labels }: { labels: ScenarioOption['moveLabels'] }) {
  return (
    <View style={styles.badges}>
      {labels.map(({ text, isAssumed }, index) => (
        <Badge key={index} label={text} status={isAssumed ? 'muted' : 'neutral'} />
      ))}
    </View>
  );
}

export function ScenarioMoves({ option: { description, moveLabels } }: { option: ScenarioOption }) {
  const assumedLabels = moveLabels.filter(({ isAssumed }) => isAssumed);
  return (
    <View>
      <SectionHeader title="The whole scenario" subtitle={description} />
      <Stack>
        <MoveBadges labels={moveLabels.filter(({ isAssumed }) => !isAssumed)} />
        {assumedLabels.length > 0 && (
          <>
            <Text variant="small" tone="muted">
              Assumed to follow
            </Text>
            <MoveBadges labels={assumedLabels} />
          </>
        )}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({ badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
