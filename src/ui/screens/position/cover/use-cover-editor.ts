import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { PositionSummary } from '../../../../domain/account-summary';
import type { CoverValuation } from '../../../../domain/cover/cover-valuation';
import { formatTrimmedMoney } from '../../../../format/money';
import { removeCover, saveCovers } from '../../../../state/covers';
import { useExampleControls } from '../../../app/example-context';
import { useShowToast } from '../../../components/ToastProvider';
import { useApp } from '../../../hooks/use-app';
import { useLinkedFields } from '../../../hooks/use-linked-fields';
import { useSave } from '../../../hooks/use-save';
import { getVisibleError, type Editor } from '../editor';
import { parseCover, type CoverField } from './cover-fields';

export interface CoverEditor extends Editor {
  fields: ReturnType<typeof useLinkedFields<CoverField>>;
  /** The typed cover, or the saved one before any typing. Null while the typed text is invalid. */
  cover: CoverValuation | null;
  error: string | undefined;
  open: () => void;
}

export function useCoverEditor(position: PositionSummary, isInitiallyOpen: boolean): CoverEditor {
  const { dealId, valuation, cover: savedCover } = position;
  const app = useApp();
  const showToast = useShowToast();
  const { leaveExample } = useExampleControls();
  const { saveWithUndo, isSaving } = useSave();
  const fields = useLinkedFields<CoverField>();
  const { source } = fields;
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const [submittedSource, setSubmittedSource] = useState(source);
  const result = source && parseCover(source, valuation);
  const typedCover = result?.isValid ? result.value : null;

  function close() {
    Keyboard.dismiss();
    fields.setSource(null);
    setIsOpen(false);
  }

  function submit() {
    if (!source && savedCover) return close();
    const nextSource = source ?? { field: 'amount', text: '' };
    fields.setSource(nextSource);
    setSubmittedSource(nextSource);
    if (!typedCover) return;
    const { amount } = typedCover;
    saveWithUndo(
      () => saveCovers(app, [{ dealId, amount }]),
      `${formatTrimmedMoney(amount)} set aside`,
      close,
    );
  }

  function remove() {
    if (app.isExample) {
      const action = { label: 'Connect to save', onPress: () => leaveExample('connect') };
      showToast({ message: 'The example can’t be changed.', action });
    } else {
      saveWithUndo(() => removeCover(app, dealId), 'Cover removed', close);
    }
  }

  const cover = source ? typedCover : savedCover;
  return {
    fields,
    cover,
    error:
      source && result
        ? getVisibleError(source.text, result, source === submittedSource)
        : undefined,
    isOpen: isOpen || source !== null,
    hasChanges: source !== null && source.text !== '',
    isSaving,
    saveLabel: cover ? `Set aside ${formatTrimmedMoney(cover.amount)}` : 'Set aside',
    removeAction: savedCover ? { label: 'Remove cover', onPress: remove } : undefined,
    open: () => setIsOpen(true),
    close,
    submit,
  };
}
