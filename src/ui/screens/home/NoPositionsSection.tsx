import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { NavigationRow } from '../../components/NavigationRow';
import { SectionHeader } from '../../components/SectionHeader';

export function NoPositionsSection() {
  const navigation = useNavigation();
  return (
    <View>
      <SectionHeader
        title="No open positions"
        subtitle="When you open one at IG, you’ll see how far it is from a margin call."
      />
      <NavigationRow
        label="Plan a trade"
        detail="Work out the size from the money behind it"
        onPress={() => navigation.navigate('Tabs', { screen: 'Plan' })}
      />
    </View>
  );
}
