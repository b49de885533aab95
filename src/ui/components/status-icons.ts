import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Status } from '../../theme/colors';

/** Each status has its own shape, so that colour never carries it alone. */
export const statusIcons: Record<Status, LucideIcon> = {
  info: Info,
  success: Check,
  warning: TriangleAlert,
  danger: OctagonAlert,
};
