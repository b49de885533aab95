import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { selectAccount } from '../../state/app-state';
import { Chip } from '../components/Chip';
import { useAppState } from '../hooks/use-app';

/** Names the selected account and opens the account picker. */
export function AccountChip() {
  const navigation = useNavigation();
  const name = useAppState((state) => selectAccount(state)?.name);
  const isDemo = useAppState((state) => state.data.connection?.environment === 'demo');
  if (name === undefined) return null;
  const label = isDemo ? `Demo · ${name}` : name;
  return (
    <Chip
      label={label}
      spokenLabel={`${label}. Switch account`}
      icon={ChevronDown}
      onPress={() => navigation.navigate('AccountPicker')}
    />
  );
}
