import { useState } from 'react';
import type { Backup } from '../../../domain/backup/backup-schema';
import { useAppState } from '../../hooks/use-app';
import { BackupOverview, type BackupNotice } from './BackupOverview';
import { RestoreReview } from './RestoreReview';

export function BackupScreen() {
  const hasConnection = useAppState((state) => state.data.connection !== null);
  const [pickedBackup, setPickedBackup] = useState<Backup | null>(null);
  const [notice, setNotice] = useState<BackupNotice | null>(null);

  function showRestored(): void {
    setPickedBackup(null);
    setNotice({
      status: 'success',
      title: 'Backup restored',
      message: hasConnection
        ? 'Your figures now include it.'
        : 'Connect to IG, and your covers go back behind their positions.',
    });
  }

  return pickedBackup ? (
    <RestoreReview
      backup={pickedBackup}
      onRestored={showRestored}
      onCancel={() => setPickedBackup(null)}
    />
  ) : (
    <BackupOverview notice={notice} onNotice={setNotice} onBackupPicked={setPickedBackup} />
  );
}
