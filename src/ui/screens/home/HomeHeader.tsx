import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';
import { selectCanRefresh, selectIsConnected, selectIsStale } from '../../../state/app-state';
import { refreshAccount } from '../../../state/sync/sync-account';
import { spacing } from '../../../theme/layout';
import { IconButton } from '../../components/IconButton';
import { TabHeader } from '../../components/TabHeader';
import { Text } from '../../components/Text';
import { useApp, useAppState } from '../../hooks/use-app';
import { useSyncTime } from '../../hooks/use-sync-time';
import { AccountChip } from '../../common/AccountChip';

function SyncStatus() {
  const app = useApp();
  const syncTime = useSyncTime();
  const isStale = useAppState(selectIsStale);
  const isSyncing = useAppState((state) => state.isSyncing);
  const canRefresh = useAppState(selectCanRefresh);
  return (
    <View style={styles.status}>
      {syncTime !== null && (
        <Text
          variant="small"
          tone={isStale ? 'warning' : 'muted'}
          weight={isStale ? 'medium' : 'regular'}
          align="right"
          style={styles.time}
        >
          {isStale ? `Stale since ${syncTime}` : `Updated ${syncTime}`}
        </Text>
      )}
      <IconButton
        icon={RotateCw}
        label="Refresh"
        isAtRightEdge
        isBusy={isSyncing}
        isDisabled={!canRefresh}
        onPress={() => void refreshAccount(app)}
      />
    </View>
  );
}

export function HomeHeader() {
  const isConnected = useAppState(selectIsConnected);
  if (!isConnected) return <TabHeader title="Home" />;
  return (
    <View style={styles.header}>
      <AccountChip />
      <SyncStatus />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  // A fixed basis makes a longer status wrap its text instead of moving below the chip.
  status: {
    flexGrow: 1,
    flexBasis: '43%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  // The button's touch target is wider than its icon, and the text may use the spare width.
  time: { flexShrink: 1, marginRight: -spacing.md },
});
