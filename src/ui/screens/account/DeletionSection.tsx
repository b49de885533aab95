import { useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useExampleControls } from '../../app/example-context';
import { Button } from '../../components/Button';
import { InlineConfirmation } from '../../components/InlineConfirmation';
import { LinkButton } from '../../components/LinkButton';
import { Stack } from '../../components/Stack';
import { useApp, useAppState } from '../../hooks/use-app';
import { useSave } from '../../hooks/use-save';
import { DELETIONS, type DeletionKind } from './deletions';

interface DeletionSectionProps {
  /** The confirmation is taller than the buttons that it replaces, so it can end off screen. */
  onConfirmationLayout: () => void;
  onDeleted: (kind: DeletionKind) => void;
}

export function DeletionSection({ onConfirmationLayout, onDeleted }: DeletionSectionProps) {
  const app = useApp();
  const { leaveExample } = useExampleControls();
  const hasConnection = useAppState((state) => state.data.connection !== null);
  const { save, isSaving } = useSave();
  const [pendingKind, setPendingKind] = useState<DeletionKind | null>(null);

  if (app.isExample) {
    return <Button label="Connect to broker" onPress={() => leaveExample('connect')} />;
  }

  if (pendingKind) {
    const { deleteData, confirmation, result } = DELETIONS[pendingKind];
    const handleDeleted = () => {
      setPendingKind(null);
      AccessibilityInfo.announceForAccessibility(result.title);
      onDeleted(pendingKind);
    };
    return (
      <View onLayout={onConfirmationLayout}>
        <InlineConfirmation
          {...confirmation}
          isBusy={isSaving}
          onConfirm={() => save(() => deleteData(app), handleDeleted)}
          onCancel={() => setPendingKind(null)}
        />
      </View>
    );
  }

  return (
    <Stack>
      {hasConnection && (
        <Button
          label="Disconnect from IG"
          variant="destructive"
          onPress={() => setPendingKind('disconnect')}
        />
      )}
      <LinkButton
        label="Erase all data"
        tone="loss"
        align="center"
        onPress={() => setPendingKind('erase')}
      />
    </Stack>
  );
}
