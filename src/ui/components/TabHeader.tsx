import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme/layout';
import { SplitLine } from './SplitLine';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  /** A `Chip` or an `IconButton`. */
  action?: ReactNode;
}

export function TabHeader({ title, action }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <SplitLine start={<Text variant="title">{title}</Text>} end={action} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
