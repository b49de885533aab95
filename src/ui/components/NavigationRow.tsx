import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

export function NavigationRow(props: Omit<RowProps, 'trailing'> & { onPress: () => void }) {
  return <Row {...props} trailing={<Icon icon={ChevronRight} color="muted" size={18} />} />;
}
