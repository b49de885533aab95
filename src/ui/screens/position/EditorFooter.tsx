import { View } from 'react-native';
import { spacing } from '../../../theme/layout';
import { LinkButton } from '../../components/LinkButton';
import { SplitLine } from '../../components/SplitLine';
import { SaveButton } from '../../common/SaveButton';
import type { Editor } from './editor';

export function EditorFooter({ editor }: { editor: Editor }) {
  const { saveLabel, isSaving, hasChanges, removeAction, submit, close } = editor;
  return (
    // The links' touch targets replace the footer's padding, which leaves more room above the keyboard.
    <View style={{ marginBottom: -spacing.md }}>
      <SaveButton label={saveLabel} isBusy={isSaving} onPress={submit} />
      <SplitLine
        start={removeAction && <LinkButton {...removeAction} tone="loss" />}
        end={<LinkButton label={hasChanges ? 'Cancel' : 'Done'} align="right" onPress={close} />}
      />
    </View>
  );
}
