import { createContext } from 'react';

import type { Haptics } from '../../services';

/** Controls are silent outside a provider. */
export const HapticsContext = createContext<Haptics>({
  playStep: () => undefined,
  playSuccess: () => undefined,
});
