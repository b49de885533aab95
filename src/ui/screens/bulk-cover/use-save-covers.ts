import type { AccountSummary } from '../../../domain/account-summary';
import type { ProposedCover } from '../../../domain/cover/bulk-cover';
import { saveCovers } from '../../../state/covers';
import { useApp } from '../../hooks/use-app';
import { useFreezeOnWrite } from '../../hooks/use-freeze-on-write';
import { useSave } from '../../hooks/use-save';

/**
 * `saveChanges` saves many covers at once, calls `closeEditor` and offers Undo in a toast.
 * Render `summary`, which is `liveSummary` until that save starts.
 */
export function useSaveCovers<Summary extends AccountSummary | null>(
  liveSummary: Summary,
  closeEditor: () => void,
) {
  const app = useApp();
  const { saveWithUndo } = useSave();
  const { value, isFrozen, freezeOnWrite } = useFreezeOnWrite(liveSummary);

  function saveChanges(changes: readonly ProposedCover[], message: string): void {
    const covers = changes.map(({ valuation, after }) => ({
      dealId: valuation.position.dealId,
      amount: after.amount,
    }));
    saveWithUndo(() => freezeOnWrite(saveCovers(app, covers)), message, closeEditor);
  }

  return { summary: value, saveChanges, isSaving: isFrozen };
}
