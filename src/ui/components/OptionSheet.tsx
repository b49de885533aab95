import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, spacing } from '../../theme/layout';
import { useColors } from '../../theme/use-colors';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { ListScreen } from './ListScreen';
import { Row } from './Row';
import { SectionHeader } from './SectionHeader';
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

function filterOptions<Item extends Option>(options: readonly Item[], query: string): Item[] {
  const words = query.toLowerCase().split(/\s+/);
  return options.filter(({ label }) => words.every((word) => label.toLowerCase().includes(word)));
}

/** A searchable, virtualised choice in a native sheet. It is open for as long as it is mounted. */
export function OptionSheet<Item extends Option>({
  title,
  options,
  selectedKey,
  onSelect,
  onClose,
}: OptionSheetProps<Item>) {
  const colors = useColors();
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
    <Modal
      aria-label={title}
      animationType="slide"
      presentationStyle="pageSheet"
      allowSwipeDismissal
      onRequestClose={onClose}
    >
      {/* A modal is a separate native window, with its own insets. */}
      <SafeAreaProvider style={{ backgroundColor: colors.background }}>
        <SafeAreaView edges={['top']}>
          <View style={styles.header}>
            <SectionHeader title={title} action={{ label: 'Cancel', onPress: onClose }} />
            <TextField
              label="Search"
              isLabelHidden
              returnKeyType="search"
              value={query}
              onChangeText={setQuery}
            />
          </View>
        </SafeAreaView>
        <ListScreen
          data={filterOptions(options, query)}
          keyExtractor={({ key }) => key}
          renderItem={renderOption}
          emptyState={
            <EmptyState icon={SearchX} title="Nothing matches" message="Try part of the name." />
          }
        />
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  header: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.screenEdge,
    paddingVertical: spacing.sm,
  },
});
