import type { ReactNode } from 'react';

import { spacing } from '../../theme/layout';
import { ScreenFrame, type ScreenOptions } from './ScreenFrame';
import { ScreenScrollView, type ScreenScrollRef } from './ScreenScrollView';

interface ScreenProps extends ScreenOptions {
  children: ReactNode;
  /** The vertical space between children. */
  gap?: number;
  scrollRef?: ScreenScrollRef;
}

export function Screen({ children, gap = spacing.xl, scrollRef, ...options }: ScreenProps) {
  return (
    <ScreenFrame
      {...options}
      renderScrollView={({ contentStyle, refreshControl }) => (
        <ScreenScrollView
          ref={scrollRef}
          refreshControl={refreshControl}
          contentContainerStyle={[contentStyle, { flexGrow: 1, gap }]}
        >
          {children}
        </ScreenScrollView>
      )}
    />
  );
}
