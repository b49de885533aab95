import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import { matchesQuery } from '../../domain/search-query';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { ListScreen } from './ListScreen';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { statusIcons } from './status-icons';
import { TextField } from './TextField';

interface Option {
  key: string;
  label: string;
  detail: string;
}

interface OptionSheetProps<Item extends Option> {
  title: string;
  options: readonly Item[];
  selectedKey?: string;
  onSelect: (option: Item) => void;
  onClose: () => void;
}

/** A searchable, virtualised choice in a native sheet. It is open for as long as it is mounted. */
export function OptionSheet<Item extends Option>({
  title,
  options,
  selectedKey,
  onSelect,
  onClose,
}: OptionSheetProps<Item>) {
  const [query, setQuery] = useState('');

  const renderOption = ({ item }: { item: Item }) => (
    <Row
      label={item.label}
      detail={item.detail}
      trailing={item.key === selectedKey && <Icon icon={statusIcons.success} color="accent" />}
      spokenDetail={item.key === selectedKey ? 'Selected' : undefined}
      onPress={() => {
        onSelect(item);
        onClose();
      }}
    />
  );

  return (
    <Sheet
      title={title}
      closeLabel="Cancel"
      onClose={onClose}
      header={
        <TextField
          label="Search"
          isLabelHidden
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
      }
    >
      <ListScreen
        data={options.filter(({ label }) => matchesQuery(label, query))}
        keyExtractor={({ key }) => key}
        renderItem={renderOption}
        emptyState={
          <EmptyState icon={SearchX} title="Nothing matches" message="Try part of the name." />
        }
      />
    </Sheet>
  );
}
