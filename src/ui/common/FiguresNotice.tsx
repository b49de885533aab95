import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/layout';
import { selectIsStale } from '../../state/app-state';
import { Badge } from '../components/Badge';
import { LinkButton } from '../components/LinkButton';
import { Text } from '../components/Text';
import { useAppState } from '../hooks/use-app';
import { useProblemText } from '../hooks/use-problem-text';
import { useRecoveryAction } from '../hooks/use-recovery-action';
import { useSyncTime } from '../hooks/use-sync-time';

/** Heads every screen with figures except Home. It is empty while live figures are current. */
export const FiguresNotice = memo(function FiguresNotice() {
  const isStale = useAppState(selectIsStale);
  const isDemo = useAppState((state) => state.data.connection?.environment === 'demo');
  const syncTime = useSyncTime();
  const problemText = useProblemText();
  const action = useRecoveryAction(useAppState((state) => state.problem));
  if (!isStale && !isDemo) return null;
  return (
    <View style={styles.line}>
      {isDemo && <Badge label="Demo" status="info" />}
      {isStale && (
        <Text variant="small" weight="medium" tone="warning" style={styles.text}>
          {`Stale since ${syncTime}${problemText ? ` · ${problemText.title}` : ''}`}
        </Text>
      )}
      {isStale && action && <LinkButton {...action} />}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  text: { flexShrink: 1 },
});
