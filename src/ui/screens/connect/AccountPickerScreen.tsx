import { createAccountKey } from '../../../domain/account';
import { switchAccount } from '../../../state/connection';
import { spacing } from '../../../theme/layout';
import { Badge } from '../../components/Badge';
import { CardGroup } from '../../components/CardGroup';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useApp, useAppState } from '../../hooks/use-app';
import { useSave } from '../../hooks/use-save';
import type { ScreenProps } from '../../navigation/routes';
import { AccountCard } from './AccountCard';

export function AccountPickerScreen({ navigation }: ScreenProps<'AccountPicker'>) {
  const app = useApp();
  const connection = useAppState((state) => state.data.connection);
  const { save } = useSave();

  const openAccount = (accountId: string) =>
    save(
      () => switchAccount(app, accountId),
      () => navigation.popTo('Tabs', undefined, { merge: true }),
    );

  return (
    <Screen gap={spacing.lg}>
      {connection?.environment === 'demo' && <Badge label="Demo" status="info" />}
      <Text tone="muted">Each account has its own margin at IG, and its own cover here.</Text>
      <CardGroup label="Accounts">
        {connection?.accounts.map((account) => (
          <AccountCard
            key={account.accountId}
            account={account}
            accountKey={createAccountKey(connection.environment, account.accountId)}
            isSelected={account.accountId === connection.selectedAccountId}
            onPress={() => openAccount(account.accountId)}
          />
        ))}
      </CardGroup>
      <Text variant="small" tone="muted">
        Share-dealing accounts aren’t listed.
      </Text>
    </Screen>
  );
}
