import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/layout';
import { Badge } from '../../components/Badge';
import { LinkButton } from '../../components/LinkButton';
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

export function ScenarioMoves({ option, onEdit }: { option: ScenarioOption; onEdit: () => void }) {
  const assumedLabels = option.moveLabels.filter(({ isAssumed }) => isAssumed);
  return (
    <View style={styles.section}>
      {option.description ? (
        <Text variant="small" tone="muted">
          {option.description}
        </Text>
      ) : null}
      <MoveBadges labels={option.moveLabels.filter(({ isAssumed }) => !isAssumed)} />
      {assumedLabels.length > 0 && (
        <>
          <Text variant="small" tone="muted">
            Assumed to follow
          </Text>
          <MoveBadges labels={assumedLabels} />
        </>
      )}
      <LinkButton
        label={option.isBuiltIn ? 'Copy and adjust' : 'Edit or delete'}
        onPress={onEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Offsets the touch padding of the link.
  section: { gap: spacing.sm, marginBottom: -spacing.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
