import { View } from 'react-native';
import type { AccountType } from '../../../domain/account';
import { switchAccount } from '../../../state/connection';
import { spacing } from '../../../theme/layout';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useApp, useAppState } from '../../hooks/use-app';
import { useSave } from '../../hooks/use-save';
import type { ScreenProps } from '../../navigation/routes';

const LABEL_BY_TYPE: Record<AccountType, string> = { spreadBet: 'Spread betting', cfd: 'CFDs' };

export function AccountPickerScreen({ navigation }: ScreenProps<'AccountPicker'>) {
  const app = useApp();
  const connection = useAppState((state) => state.data.connection);
  const { save } = useSave();
  const environmentLabel = connection?.environment === 'demo' ? 'Demo · ' : '';

  return (
    <Screen gap={spacing.lg}>
      <View role="radiogroup" aria-label="Accounts" style={{ gap: spacing.sm }}>
        {connection?.accounts.map(({ accountId, name, type, currency }) => (
          <Card
            key={accountId}
            label={name}
            detail={`${environmentLabel}${LABEL_BY_TYPE[type]} · ${currency} · ${accountId}`}
            actionLabel={accountId === connection.selectedAccountId ? 'Selected' : 'Open'}
            isSelected={accountId === connection.selectedAccountId}
            onPress={() =>
              save(
                () => switchAccount(app, accountId),
                () => navigation.popTo('Tabs', undefined, { merge: true }),
              )
            }
          />
        ))}
      </View>
      <Text variant="small" tone="muted">
        IG margins each account on its own, so each has its own covers, plans and rates here.
        Share-dealing accounts aren’t listed, as they have no leverage.
      </Text>
    </Screen>
  );
}
