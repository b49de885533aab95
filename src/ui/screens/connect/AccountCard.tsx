import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import type { Account, AccountKey } from '../../../domain/account';
import { getAccountData } from '../../../domain/stored-data';
import { formatAccountDetail, formatLastBalance } from '../../../format/account-text';
import { radii, spacing } from '../../../theme/layout';
import { useColors } from '../../../theme/use-colors';
import { CardFrame } from '../../components/CardFrame';
import { Icon } from '../../components/Icon';
import { joinSpokenParts } from '../../components/spoken-label';
import { Text } from '../../components/Text';
import { useAppState } from '../../hooks/use-app';

const ICON_BY_TYPE = { spreadBet: ChartCandlestick, cfd: ArrowLeftRight };

interface AccountCardProps {
  account: Account;
  accountKey: AccountKey;
  isSelected: boolean;
  onPress: () => void;
}

export function AccountCard({ account, accountKey, isSelected, onPress }: AccountCardProps) {
  const colors = useColors();
  const detail = formatAccountDetail(account);
  const lastBalance = useAppState(({ data, now }) =>
    formatLastBalance(getAccountData(data, accountKey), now),
  );
  return (
    <CardFrame
      spokenLabel={joinSpokenParts([account.name, detail, lastBalance])}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.line}>
        <View style={[styles.icon, { backgroundColor: colors.cover }]}>
          <Icon icon={ICON_BY_TYPE[account.type]} color="background" />
        </View>
        <View style={styles.text}>
          <Text variant="heading" role="none">
            {account.name}
          </Text>
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        </View>
        <Icon
          icon={isSelected ? CircleCheck : ChevronRight}
          color={isSelected ? 'accent' : 'muted'}
        />
      </View>
      {lastBalance && (
        <View style={[styles.balance, { borderTopColor: colors.line }]}>
          <Text variant="small" tone="muted">
            {lastBalance}
          </Text>
        </View>
      )}
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: { padding: spacing.md, borderRadius: radii.pill },
  text: { flex: 1 },
  balance: { paddingTop: spacing.md, borderTopWidth: 1 },
});
