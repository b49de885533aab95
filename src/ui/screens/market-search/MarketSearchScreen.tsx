import { memo, useCallback, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MarketSearchResult } from '../../../domain/market';
import { MAX_SEARCH_TERM_LENGTH, parseSearchTerm } from '../../../domain/plan/search-term';
import { selectAccountKey } from '../../../state/app-state';
import { MAX_CONTENT_WIDTH, spacing } from '../../../theme/layout';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useAppState } from '../../hooks/use-app';
import type { ScreenProps } from '../../navigation/routes';
import { NoFigures } from '../../common/NoFigures';
import { MarketResults } from './MarketResults';

const TOO_LONG_MESSAGE = `That’s too long. Use at most ${MAX_SEARCH_TERM_LENGTH} characters.`;

interface SearchFieldProps {
  text: string;
  onChangeText: (text: string) => void;
  autoFocus: boolean;
}

const SearchField = memo(function SearchField({ text, onChangeText, autoFocus }: SearchFieldProps) {
  return (
    <TextField
      label="Search markets"
      isLabelHidden
      value={text}
      onChangeText={onChangeText}
      autoFocus={autoFocus}
      returnKeyType="search"
      error={parseSearchTerm(text).kind === 'tooLong' ? TOO_LONG_MESSAGE : undefined}
      action={text ? { label: 'Clear', onPress: () => onChangeText('') } : undefined}
    />
  );
});

export function MarketSearchScreen({ navigation }: ScreenProps<'MarketSearch'>) {
  const accountKey = useAppState(selectAccountKey);
  const [typedText, setTypedText] = useState('');
  const selectMarket = useCallback(
    ({ epic, name, expiry }: MarketSearchResult) => {
      if (accountKey === null) return;
      navigation.popTo('Tabs', {
        screen: 'Plan',
        params: { accountKey, market: { epic, name, expiry } },
      });
    },
    [navigation, accountKey],
  );

  // The results follow at a lower priority, so that they cannot delay a keystroke.
  const deferredText = useDeferredValue(typedText);

  return (
    <>
      <View style={styles.field}>
        <SearchField text={typedText} onChangeText={setTypedText} autoFocus={accountKey !== null} />
      </View>
      {accountKey === null ? (
        <Screen>
          <NoFigures
            connectTitle="Connect to search markets"
            connectMessage="Prices and margin rates come from your IG account."
          />
        </Screen>
      ) : (
        <MarketResults
          key={accountKey}
          {...parseSearchTerm(deferredText)}
          onSelect={selectMarket}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.screenEdge,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
