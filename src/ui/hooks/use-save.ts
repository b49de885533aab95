import { useRef, useState } from 'react';
import { convertToProblem } from '../../domain/problem';
import { formatProblem } from '../../format/problem-text';
import type { Undo } from '../../state/covers';
import { useShowToast } from '../components/ToastProvider';
import { useApp } from './use-app';

/** Runs a use case that writes. A failure shows a toast, and a second press meanwhile is ignored. */
export function useSave() {
  const { haptics } = useApp().services;
  const showToast = useShowToast();
  const [isSaving, setIsSaving] = useState(false);
  const isRunning = useRef(false);

  /** `onSaved` runs only after `write` has succeeded. */
  function save<T>(write: () => Promise<T>, onSaved?: (result: T) => void): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsSaving(true);
    const handleSuccess = (result: T) => {
      haptics.playSuccess();
      onSaved?.(result);
    };
    const handleFailure = (error: unknown) => {
      const { title, remedy } = formatProblem(convertToProblem(error));
      showToast({ message: `${title}. ${remedy}` });
    };
    void write()
      .then(handleSuccess, handleFailure)
      .finally(() => {
        isRunning.current = false;
        setIsSaving(false);
      });
  }

  /** After `write` has succeeded, shows `message` in a toast that offers its undo. */
  function saveWithUndo(write: () => Promise<Undo>, message: string, onSaved?: () => void): void {
    save(write, (undo) => {
      onSaved?.();
      showToast({ message, action: { label: 'Undo', onPress: () => save(undo) } });
    });
  }

  return { save, saveWithUndo, isSaving };
}
