import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';

export function ChooseMarketCard() {
  const navigation = useNavigation();
  return (
    <Card
      label="Choose a market"
      detail="Yours, or any other at IG"
      actionLabel="Search"
      onPress={() => navigation.navigate('MarketSearch')}
    />
  );
}
