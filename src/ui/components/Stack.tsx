import type { ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '../../theme/layout';

interface StackProps {
  children: ReactNode;
  gap?: number;
}

export function Stack({ children, gap = spacing.sm }: StackProps) {
  return <View style={{ gap }}>{children}</View>;
}
