import { StyleSheet, View } from 'react-native';
import { isFarFromQuotedPrice } from '../../../domain/plan/price-deviation';
import { formatSyncTime } from '../../../format/dates';
import { formatPlainNumber } from '../../../format/digits';
import { formatPrice } from '../../../format/prices';
import { selectAccountData } from '../../../state/app-state';
import { spacing } from '../../../theme/layout';
import { Banner } from '../../components/Banner';
import { LinkButton } from '../../components/LinkButton';
import { NumberField } from '../../components/NumberField';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAppState } from '../../hooks/use-app';
import type { PlanPrice } from './use-plan-price';
import type { MarketSource } from './use-quoted-market';

function QuoteTime({ source: { fetchedAt, isOld } }: { source: MarketSource }) {
  const quotedAt = useAppState((state) => fetchedAt ?? selectAccountData(state).syncedAt ?? 0);
  const time = useAppState((state) => formatSyncTime(quotedAt, state.now));
  return (
    <Text variant="small" tone={isOld ? 'warning' : 'muted'}>
      {`${isOld ? 'Old price' : 'Price'} from ${time}`}
    </Text>
  );
}

function PriceField({ price }: { price: PlanPrice }) {
  const { quotedPrice, typedPrice } = price;
  return (
    <Stack>
      <NumberField
        label="Opening price"
        value={price.priceText ?? ''}
        onChangeText={price.setPriceText}
        placeholder={quotedPrice ? formatPlainNumber(quotedPrice) : '–'}
        autoFocus={quotedPrice !== null}
        error={price.error}
        hint={quotedPrice ? undefined : 'Type it as IG’s deal ticket shows it.'}
      />
      {typedPrice && quotedPrice && isFarFromQuotedPrice(typedPrice, quotedPrice) && (
        <Banner
          status="warning"
          title={`Far from IG’s price of ${formatPrice(quotedPrice)}`}
          message="Check the decimal point: the size depends on it."
        />
      )}
    </Stack>
  );
}

/** The time of the quote, its refresh, and the field for a price of the user's own. */
export function PriceControls({ source, price }: { source: MarketSource; price: PlanPrice }) {
  const { quotedPrice, priceText, setPriceText } = price;
  const isLoading = source.request.status === 'loading';
  // A failed or blocked request has its own action, in `MarketRequestNotice`.
  const canRefresh =
    source.fetchedAt !== null && (isLoading || source.request.status === 'succeeded');
  const refreshLabel = quotedPrice ? 'Refresh' : 'Ask IG for a price again';
  return (
    <View>
      {(priceText !== null || !quotedPrice) && (
        <View style={styles.field}>
          <PriceField price={price} />
        </View>
      )}
      <View style={styles.line}>
        {quotedPrice && <QuoteTime source={source} />}
        {canRefresh && (
          <LinkButton
            label={isLoading ? 'Refreshing…' : refreshLabel}
            spokenLabel={quotedPrice ? 'Refresh the price' : undefined}
            isDisabled={isLoading}
            onPress={source.refreshMarket}
          />
        )}
        {quotedPrice && (
          <View style={styles.end}>
            <LinkButton
              label={priceText === null ? 'Type a price' : 'Use IG’s price'}
              align="right"
              onPress={() => setPriceText(priceText === null ? '' : null)}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: spacing.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  end: { marginLeft: 'auto' },
});
