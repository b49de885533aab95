import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Backup } from '../../../domain/backup/backup-schema';
import { previewRestore } from '../../../domain/backup/restore-preview';
import { formatFullDate, formatTime } from '../../../format/dates';
import { formatRestorePreview, type RestoreLine } from '../../../format/restore-text';
import { restoreBackup } from '../../../state/backup';
import { spacing } from '../../../theme/layout';
import { Button } from '../../components/Button';
import { ChangeRow } from '../../components/ChangeRow';
import { ListScreen } from '../../components/ListScreen';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useApp, useAppState } from '../../hooks/use-app';
import { useSave } from '../../hooks/use-save';

interface RestoreReviewProps {
  backup: Backup;
  onRestored: () => void;
  onCancel: () => void;
}

function renderLine({ item: line }: ListRenderItemInfo<RestoreLine>) {
  switch (line.type) {
    case 'heading':
      return (
        <View style={styles.heading}>
          <SectionHeader title={line.label} subtitle={line.detail} />
        </View>
      );
    case 'count':
      return <Row label={line.label} labelTone="text" value={line.value} />;
    case 'change':
      return <ChangeRow label={line.label} before={line.before} after={line.after} />;
  }
}

/** Shows what restoring `backup` would change, before anything is written. */
export function RestoreReview({ backup, onRestored, onCancel }: RestoreReviewProps) {
  const app = useApp();
  const data = useAppState((state) => state.data);
  const { save, isSaving } = useSave();
  const { hasChanges, lines } = useMemo(() => {
    const preview = previewRestore(data, backup);
    return {
      hasChanges: preview.hasChanges,
      lines: formatRestorePreview(preview, data.connection),
    };
  }, [data, backup]);
  const createdText = `${formatFullDate(backup.createdAt)} at ${formatTime(backup.createdAt)}`;

  const header = (
    <Stack>
      <Text variant="title">{hasChanges ? 'Restore this backup?' : 'Nothing to restore'}</Text>
      <Text tone="muted">
        {hasChanges
          ? `Made on ${createdText}. Nothing on this phone is deleted, and your later edits stay.`
          : `Made on ${createdText}. This phone already has everything in it, or a later edit.`}
      </Text>
    </Stack>
  );
  const footer = (
    <>
      {hasChanges && (
        <Button
          label="Restore"
          isBusy={isSaving}
          onPress={() => save(() => restoreBackup(app, backup), onRestored)}
        />
      )}
      <Button
        label={hasChanges ? 'Cancel' : 'Done'}
        variant="secondary"
        isDisabled={isSaving}
        onPress={onCancel}
      />
    </>
  );

  return (
    <ListScreen
      data={lines}
      renderItem={renderLine}
      getItemType={(line) => line.type}
      header={header}
      footer={footer}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.lg } });
