import { useState } from 'react';

/**
 * For an editor that closes once it has saved. `value` stops following `liveValue` when a write
 * starts, so that the editor does not render the write's result during its closing transition.
 * It follows `liveValue` again if the write fails.
 */
export function useFreezeOnWrite<T>(liveValue: T) {
  const [frozen, setFrozen] = useState<{ value: T } | null>(null);

  async function freezeOnWrite<Result>(write: Promise<Result>): Promise<Result> {
    setFrozen({ value: liveValue });
    try {
      return await write;
    } catch (error) {
      setFrozen(null);
      throw error;
    }
  }

  return { value: frozen ? frozen.value : liveValue, isFrozen: frozen !== null, freezeOnWrite };
}
