import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import House from 'lucide-react-native/icons/house';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import UserRound from 'lucide-react-native/icons/user-round';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/layout';
import { typography, fontFamilies } from '../../theme/typography';
import { useColors } from '../../theme/use-colors';
import { CrashBoundary } from '../app/CrashBoundary';
import { Icon } from '../components/Icon';
import { AccountScreen } from '../screens/account/AccountScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { PlanScreen } from '../screens/plan/PlanScreen';
import { PositionsScreen } from '../screens/positions/PositionsScreen';
import type { TabParams } from './routes';

const Tab = createBottomTabNavigator<TabParams>();

const TAB_BAR_HEIGHT = 58;

const ICON_BY_TAB: Record<keyof TabParams, LucideIcon> = {
  Home: House,
  Positions: TextAlignStart,
  Plan: CirclePlus,
  Account: UserRound,
};

export function TabNavigator() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: `${route.name} tab`,
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: spacing.xs,
          elevation: 0,
        },
        tabBarLabelStyle: { ...typography.caption, fontFamily: fontFamilies.medium },
        // The bar has a fixed height. iOS shows a large label on a long press instead.
        tabBarAllowFontScaling: false,
        tabBarIcon: ({ focused }) => (
          <Icon icon={ICON_BY_TAB[route.name]} size={22} color={focused ? 'accent' : 'muted'} />
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Positions" component={PositionsScreen} />
      <Tab.Screen name="Plan" component={PlanScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
