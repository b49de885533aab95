import { View } from 'react-native';
import { formatCheck } from '../../../format/check-text';
import { selectCanRefresh } from '../../../state/app-state';
import { refreshAccount } from '../../../state/sync/sync-account';
import { Button } from '../../components/Button';
import { CheckRow } from '../../components/CheckRow';
import { Screen } from '../../components/Screen';
import { useApp, useAppState } from '../../hooks/use-app';
import { CheckIntro } from './CheckIntro';
import { ResolvedCheck } from './ResolvedCheck';

export function UnreadableRowsScreen() {
  const app = useApp();
  const summary = useAppState((state) => state.summary);
  const isSyncing = useAppState((state) => state.isSyncing);
  const canRefresh = useAppState(selectCanRefresh);
  const check = summary?.checks.find((candidate) => candidate.kind === 'unreadableRows');
  if (!summary || !check) return <ResolvedCheck />;
  return (
    <Screen
      footer={
        <Button
          label="Ask IG again"
          isBusy={isSyncing}
          isDisabled={!canRefresh}
          onPress={() => void refreshAccount(app)}
        />
      }
    >
      <CheckIntro
        title={formatCheck(check, summary.valuation.marginUsed).label}
        message="IG sent something the app doesn’t recognise. Until that clears, check in IG’s own app."
      />
      <View>
        <CheckRow
          status="success"
          label="Balance and margin level are right"
          detail="They are IG’s own totals"
        />
        <CheckRow status="success" label="Your cover is kept" detail="It stays set aside" />
        {check.positionCount > 0 && (
          <CheckRow
            status="warning"
            label="A margin call may be nearer than shown"
            detail="Distances may be incomplete"
          />
        )}
        {check.orderCount > 0 && (
          <CheckRow
            status="warning"
            label="Orders may need more than shown"
            detail="Some of their margin is unknown"
          />
        )}
      </View>
    </Screen>
  );
}
