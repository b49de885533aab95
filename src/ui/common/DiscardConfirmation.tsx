import { InlineConfirmation } from '../components/InlineConfirmation';
import type { DiscardGuard } from '../hooks/use-discard-guard';

/** Replaces an editor's footer while `guard.isConfirming` is true, so that it is always in view. */
export function DiscardConfirmation({ guard }: { guard: DiscardGuard }) {
  return (
    <InlineConfirmation
      title="Discard your changes?"
      message="They haven’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={guard.discardChanges}
      onCancel={guard.keepEditing}
    />
  );
}
