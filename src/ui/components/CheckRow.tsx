import { statusColors, type Status } from '../../theme/colors';
import { Icon } from './Icon';
import { NavigationRow } from './NavigationRow';
import { Row } from './Row';
import { statusIcons } from './status-icons';

interface CheckRowProps {
  status: Status;
  label: string;
  detail: string;
  /** Opens the fix for the check. */
  onPress?: () => void;
}

export function CheckRow({ status, onPress, ...text }: CheckRowProps) {
  const color = status === 'info' ? 'muted' : statusColors[status].tone;
  const icon = <Icon icon={statusIcons[status]} color={color} />;
  return onPress ? (
    <NavigationRow {...text} leading={icon} onPress={onPress} />
  ) : (
    <Row {...text} leading={icon} />
  );
}
