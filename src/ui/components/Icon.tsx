import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/use-colors';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the adjacent text or the parent's label carries the meaning. */
export const Icon = memo(function Icon({ icon: Glyph, color = 'text', size = 20 }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={1.9} />
    </View>
  );
});
