import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { selectIsConnected, selectIsStale } from '../../../state/app-state';
import { Banner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useAppState } from '../../hooks/use-app';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { AccountChip } from '../../common/AccountChip';
import { FiguresNotice } from '../../common/FiguresNotice';
import { NoFigures } from '../../common/NoFigures';
import { CostsSection } from '../costs/CostsSection';
import { AlertsSection } from './AlertsSection';
import { ConnectPrompt } from './ConnectPrompt';
import { DELETIONS, type DeletionKind } from './deletions';
import { DeletionSection } from './DeletionSection';
import { SettingsSection } from './SettingsSection';

function Figures() {
  const hasConnection = useAppState((state) => state.data.connection !== null);
  const hasSummary = useAppState((state) => state.summary !== null);
  const isStale = useAppState(selectIsStale);
  if (!hasConnection) return <ConnectPrompt />;
  if (!hasSummary) {
    return (
      <NoFigures
        connectTitle="Not connected"
        connectMessage="Connect to see what your positions cost to hold."
        hasHero
      />
    );
  }
  return (
    <>
      {/* The account chip already marks a demo account. */}
      {isStale && <FiguresNotice />}
      <CostsSection />
    </>
  );
}

export function AccountScreen() {
  const isConnected = useAppState(selectIsConnected);
  const refresh = usePullToRefresh();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [completedKind, setCompletedKind] = useState<DeletionKind | null>(null);
  // The result is out of date once the user has left to connect or to restore a backup.
  useFocusEffect(useCallback(() => () => setCompletedKind(null), []));

  function showResult(kind: DeletionKind): void {
    setCompletedKind(kind);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen kind="tab" scrollRef={scrollRef} onRefresh={refresh}>
      <TabHeader title="Account" action={<AccountChip />} />
      {completedKind && <Banner status="success" {...DELETIONS[completedKind].result} />}
      <Figures />
      {isConnected && <AlertsSection />}
      <SettingsSection />
      <DeletionSection
        onConfirmationLayout={() => scrollRef.current?.scrollToEnd()}
        onDeleted={showResult}
      />
    </Screen>
  );
}
