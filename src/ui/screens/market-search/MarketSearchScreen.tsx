import { useCallback, useState } from 'react';
import type { MarketSearchResult } from '../../../domain/market';
import { MAX_SEARCH_TERM_LENGTH, parseSearchTerm } from '../../../domain/plan/search-term';
import { selectAccountKey } from '../../../state/app-state';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useAppState } from '../../hooks/use-app';
import type { ScreenProps } from '../../navigation/routes';
import { NoFigures } from '../../shared/NoFigures';
import { MarketList } from './MarketList';

const TOO_LONG_MESSAGE = `That’s too long. Use at most ${MAX_SEARCH_TERM_LENGTH} characters.`;

export function MarketSearchScreen({ navigation }: ScreenProps<'MarketSearch'>) {
  const accountKey = useAppState(selectAccountKey);
  const [typedText, setTypedText] = useState('');
  const searchTerm = parseSearchTerm(typedText);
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

  const searchField = (
    <TextField
      label="Search markets"
      isLabelHidden
      value={typedText}
      onChangeText={setTypedText}
      autoFocus={accountKey !== null}
      returnKeyType="search"
      error={searchTerm.kind === 'tooLong' ? TOO_LONG_MESSAGE : undefined}
      action={typedText ? { label: 'Clear', onPress: () => setTypedText('') } : undefined}
    />
  );

  if (accountKey === null) {
    return (
      <Screen>
        {searchField}
        <NoFigures
          connectTitle="Connect to search markets"
          connectMessage="Prices and margin rates come from your IG account."
        />
      </Screen>
    );
  }

  return (
    <MarketList
      key={accountKey}
      searchField={searchField}
      searchTerm={searchTerm}
      onSelect={selectMarket}
    />
  );
}
