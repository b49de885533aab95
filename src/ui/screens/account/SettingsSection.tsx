import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { selectIsConnected } from '../../../state/app-state';
import { NavigationRow } from '../../components/NavigationRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppState } from '../../hooks/use-app';

const LINKS = [
  { routeName: 'Thresholds', label: 'Margin call and close-out levels', needsAccount: true },
  { routeName: 'Widgets', label: 'Widgets', needsAccount: false },
  { routeName: 'Backup', label: 'Back up and restore', needsAccount: false },
  { routeName: 'Glossary', label: 'Glossary', needsAccount: false },
  { routeName: 'Privacy', label: 'Privacy', needsAccount: false },
] as const;

export function SettingsSection() {
  const navigation = useNavigation();
  const isConnected = useAppState(selectIsConnected);
  return (
    <View>
      <SectionHeader title="Settings" />
      {LINKS.filter((link) => isConnected || !link.needsAccount).map(({ routeName, label }) => (
        <NavigationRow
          key={routeName}
          label={label}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </View>
  );
}
