import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, spacing } from '../../theme/layout';
import { useColors } from '../../theme/use-colors';
import { SectionHeader } from './SectionHeader';

interface SheetProps {
  title: string;
  closeLabel: string;
  onClose: () => void;
  /** Pinned below the title. */
  header?: ReactNode;
  /** A `Screen` or a `ListScreen`. */
  children: ReactNode;
}

/** A native sheet. It is open for as long as it is mounted. */
export function Sheet({ title, closeLabel, onClose, header, children }: SheetProps) {
  const colors = useColors();
  const navigation = useNavigation();
  // The sheet would otherwise cover a screen that one of its rows or an alert opens.
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);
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
            <SectionHeader title={title} action={{ label: closeLabel, onPress: onClose }} />
            {header}
          </View>
        </SafeAreaView>
        {children}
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
