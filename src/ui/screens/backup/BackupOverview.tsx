import { useNavigation } from '@react-navigation/native';
import FileCheck from 'lucide-react-native/icons/file-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { Backup } from '../../../domain/backup/backup-schema';
import {
  formatRestoreRefusal,
  formatShareRefusal,
  READ_FAILURE_TEXT,
  SHARE_FAILURE_TEXT,
} from '../../../format/backup-text';
import type { ProblemText } from '../../../format/problem-text';
import { pickBackup, shareBackup } from '../../../state/backup';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconParagraph } from '../../components/IconParagraph';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useApp, useAppState } from '../../hooks/use-app';
import { SaveButton } from '../../common/SaveButton';

export interface BackupNotice {
  status: 'success' | 'danger';
  title: string;
  message: string;
}

interface BackupOverviewProps {
  notice: BackupNotice | null;
  onNotice: (notice: BackupNotice | null) => void;
  onBackupPicked: (backup: Backup) => void;
}

const TOPICS = [
  {
    icon: FileCheck,
    title: 'In the file',
    text: 'Covers, plans, rates, typed prices, scenarios and settings, for every account.',
  },
  {
    icon: KeyRound,
    title: 'Never in the file',
    text: 'Your IG login, balance and history.',
  },
  {
    icon: LockOpen,
    title: 'It has no password',
    text: 'It shows your account numbers and the positions you cover, so keep it somewhere private.',
  },
];

export function BackupOverview({ notice, onNotice, onBackupPicked }: BackupOverviewProps) {
  const app = useApp();
  const navigation = useNavigation();
  const hasConnection = useAppState((state) => state.data.connection !== null);
  const hasAccountData = useAppState((state) => Object.keys(state.data.accounts).length > 0);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [runningTask, setRunningTask] = useState<'share' | 'pick' | null>(null);
  const connectAction =
    notice?.status === 'success' && !hasConnection
      ? { label: 'Connect to broker', onPress: () => navigation.navigate('Connect') }
      : undefined;

  function showFailure({ title, remedy }: ProblemText): void {
    onNotice({ status: 'danger', title, message: remedy });
    scrollRef.current?.scrollTo({ y: 0 });
  }

  // The share sheet does not report whether the file was saved, so no success is claimed.
  async function shareFile(): Promise<void> {
    const refusal = await shareBackup(app);
    if (refusal) showFailure(formatShareRefusal(refusal));
  }

  async function pickFile(): Promise<void> {
    const result = await pickBackup(app);
    if (!result) return;
    if (result.isValid) onBackupPicked(result.backup);
    else showFailure(formatRestoreRefusal(result.refusal));
  }

  function startTask(name: 'share' | 'pick', task: () => Promise<void>, failure: ProblemText) {
    if (runningTask) return;
    onNotice(null);
    setRunningTask(name);
    void task()
      .catch(() => showFailure(failure))
      .finally(() => setRunningTask(null));
  }

  const footer = (
    <>
      {hasAccountData && (
        <SaveButton
          label="Make a backup"
          isBusy={runningTask === 'share'}
          onPress={() => startTask('share', shareFile, SHARE_FAILURE_TEXT)}
        />
      )}
      {!app.isExample && (
        <Button
          label="Restore a backup"
          variant={hasAccountData ? 'secondary' : 'primary'}
          isBusy={runningTask === 'pick'}
          onPress={() => startTask('pick', pickFile, READ_FAILURE_TEXT)}
        />
      )}
    </>
  );

  return (
    <Screen scrollRef={scrollRef} footer={footer}>
      {notice && <Banner {...notice} action={connectAction} />}
      <Stack>
        <Text variant="title">Keep your covers safe</Text>
        <Text tone="muted">
          IG can’t give them back. Save a file in case you lose or change this phone.
        </Text>
      </Stack>
      <View>
        {TOPICS.map((topic) => (
          <IconParagraph key={topic.title} {...topic} />
        ))}
      </View>
    </Screen>
  );
}
