import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/layout';
import { Icon } from '../../components/Icon';
import { LinkButton } from '../../components/LinkButton';
import { joinSpokenParts } from '../../components/spoken-label';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/use-announcement';
import { useAppState } from '../../hooks/use-app';
import { useProblemText } from '../../hooks/use-problem-text';
import { useRecoveryAction } from '../../hooks/use-recovery-action';

/** Says why syncing has stopped. It is not a `Banner`, so that it never resembles a margin call. */
export function SyncProblem() {
  const text = useProblemText();
  const action = useRecoveryAction(useAppState((state) => state.problem));
  useAnnouncement(text?.title);
  if (!text) return null;
  return (
    <View style={styles.problem}>
      <Icon icon={CloudOff} color="warning" />
      <View style={styles.body}>
        <View accessible role="group" aria-label={joinSpokenParts([text.title, text.remedy])}>
          <Text variant="small" weight="medium">
            {text.title}
          </Text>
          <Text variant="caption" tone="muted">
            {text.remedy}
          </Text>
        </View>
        {action && <LinkButton {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  problem: { flexDirection: 'row', gap: spacing.md },
  body: { flex: 1 },
});
