import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fontFamilies, typography } from '../../theme/typography';
import { useColors } from '../../theme/use-colors';
import { CrashBoundary } from '../app/CrashBoundary';
import { AccountPickerScreen } from '../screens/connect/AccountPickerScreen';
import { ReduceCoversScreen } from '../screens/bulk-cover/ReduceCoversScreen';
import { SetAllCoverScreen } from '../screens/bulk-cover/SetAllCoverScreen';
import { CheckPositionsScreen } from '../screens/checks/CheckPositionsScreen';
import { ChecksScreen } from '../screens/checks/ChecksScreen';
import { MarginComparisonScreen } from '../screens/checks/MarginComparisonScreen';
import { PartialCloseScreen } from '../screens/checks/PartialCloseScreen';
import { PlanMismatchScreen } from '../screens/checks/PlanMismatchScreen';
import { RollScreen } from '../screens/checks/RollScreen';
import { UnreadableRowsScreen } from '../screens/checks/UnreadableRowsScreen';
import { OrdersScreen } from '../screens/home/OrdersScreen';
import { ConnectScreen } from '../screens/connect/ConnectScreen';
import { ChargeHistoryScreen } from '../screens/costs/ChargeHistoryScreen';
import { GlossaryScreen } from '../screens/glossary/GlossaryScreen';
import { MarketSearchScreen } from '../screens/market-search/MarketSearchScreen';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { FundingRatesScreen } from '../screens/funding-rates/FundingRatesScreen';
import { PositionScreen } from '../screens/position/PositionScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { ScenarioEditorScreen } from '../screens/scenario-editor/ScenarioEditorScreen';
import { StressTestScreen } from '../screens/stress/StressTestScreen';
import { ThresholdsScreen } from '../screens/thresholds/ThresholdsScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { WidgetsScreen } from '../screens/widgets/WidgetsScreen';
import { ExplainButton } from '../common/ExplainButton';
import type { RootParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParams>();

export function RootStack() {
  const colors = useColors();
  return (
    <Stack.Navigator
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
      screenOptions={{
        // From iOS 26, a drag to the right anywhere goes back, which conflicts with the sliders.
        fullScreenGestureEnabled: false,
        headerShadowVisible: false,
        headerBackButtonDisplayMode: 'minimal',
        headerTintColor: colors.text,
        headerTitleAlign: 'center',
        headerTitleStyle: { fontFamily: fontFamilies.semibold, fontSize: typography.body.fontSize },
      }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
      <Stack.Screen name="Welcome" component={WelcomeScreen} options={{ headerShown: false }} />
      <Stack.Screen name="Connect" component={ConnectScreen} options={{ headerTitle: '' }} />
      <Stack.Screen
        name="AccountPicker"
        component={AccountPickerScreen}
        options={{ title: 'Choose an account' }}
      />
      <Stack.Screen
        name="SetAllCover"
        component={SetAllCoverScreen}
        options={{ title: 'Set all cover', headerRight: () => <ExplainButton topic="cover" /> }}
      />
      <Stack.Screen
        name="ReduceCovers"
        component={ReduceCoversScreen}
        options={{ title: 'Reduce cover', headerRight: () => <ExplainButton topic="funds" /> }}
      />
      <Stack.Screen
        name="Position"
        component={PositionScreen}
        options={{ title: 'Position', headerRight: () => <ExplainButton topic="cover" /> }}
      />
      <Stack.Screen
        name="FundingRates"
        component={FundingRatesScreen}
        options={{ title: 'Funding rates', headerRight: () => <ExplainButton topic="costs" /> }}
      />
      <Stack.Screen name="Glossary" component={GlossaryScreen} />
      <Stack.Screen
        name="Orders"
        component={OrdersScreen}
        options={{ title: 'Waiting to open', headerRight: () => <ExplainButton topic="exits" /> }}
      />
      <Stack.Screen
        name="Checks"
        component={ChecksScreen}
        options={{ title: 'Checks against IG' }}
      />
      <Stack.Screen
        name="CheckPositions"
        component={CheckPositionsScreen}
        options={{ title: 'Checks' }}
      />
      <Stack.Screen
        name="PartialClose"
        component={PartialCloseScreen}
        options={{ title: 'Partly closed', headerRight: () => <ExplainButton topic="cover" /> }}
      />
      <Stack.Screen
        name="Roll"
        component={RollScreen}
        options={{ title: 'Did it roll over?', headerRight: () => <ExplainButton topic="cover" /> }}
      />
      <Stack.Screen
        name="PlanMismatch"
        component={PlanMismatchScreen}
        options={{ title: 'A different size', headerRight: () => <ExplainButton topic="plans" /> }}
      />
      <Stack.Screen
        name="UnreadableRows"
        component={UnreadableRowsScreen}
        options={{ title: 'Checks' }}
      />
      <Stack.Screen
        name="MarginComparison"
        component={MarginComparisonScreen}
        options={{ title: 'Checks', headerRight: () => <ExplainButton topic="margin" /> }}
      />
      <Stack.Screen name="Widgets" component={WidgetsScreen} />
      <Stack.Screen
        name="Backup"
        component={BackupScreen}
        options={{ title: 'Back up and restore' }}
      />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen
        name="MarketSearch"
        component={MarketSearchScreen}
        options={{ title: 'Choose a market' }}
      />
      <Stack.Screen
        name="ChargeHistory"
        component={ChargeHistoryScreen}
        options={{ title: 'Charges', headerRight: () => <ExplainButton topic="costs" /> }}
      />
      <Stack.Screen
        name="StressTest"
        component={StressTestScreen}
        options={{ title: 'Stress test', headerRight: () => <ExplainButton topic="stress" /> }}
      />
      <Stack.Screen
        name="ScenarioEditor"
        component={ScenarioEditorScreen}
        options={{ title: 'Your scenario', headerRight: () => <ExplainButton topic="stress" /> }}
      />
      <Stack.Screen
        name="Thresholds"
        component={ThresholdsScreen}
        options={{ title: 'Margin levels', headerRight: () => <ExplainButton topic="margin" /> }}
      />
    </Stack.Navigator>
  );
}
