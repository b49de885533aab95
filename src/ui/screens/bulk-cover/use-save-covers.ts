import type { ProposedCover } from '../../../domain/cover/bulk-cover';
import { saveCovers } from '../../../state/covers';
import { useApp } from '../../hooks/use-app';
import { useSave } from '../../hooks/use-save';

/** Saves many covers at once, calls `onSaved`, and offers Undo in a toast. */
export function useSaveCovers(onSaved: () => void) {
  const app = useApp();
  const { saveWithUndo, isSaving } = useSave();

  function saveChanges(changes: readonly ProposedCover[], message: string): void {
    const covers = changes.map(({ valuation, after }) => ({
      dealId: valuation.position.dealId,
      amount: after.amount,
    }));
    saveWithUndo(() => saveCovers(app, covers), message, onSaved);
  }

  return { saveChanges, isSaving };
}
