import type { ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { spacing } from '../../theme/layout';
import { ScreenFrame, type ScreenOptions } from './ScreenFrame';

interface ScreenProps extends ScreenOptions {
  children: ReactNode;
  /** The vertical space between children. */
  gap?: number;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Keeps the bottom of a field and its error message visible below the caret. */
const CARET_CLEARANCE = 64;

export function Screen({ children, gap = spacing.xl, scrollRef, ...options }: ScreenProps) {
  return (
    <ScreenFrame
      {...options}
      renderScrollView={({ contentStyle, footerHeight, refreshControl }) => (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + CARET_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[contentStyle, styles.content, { gap }]}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
