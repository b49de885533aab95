import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/layout';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';

export const IsInFieldGroupContext = createContext(false);

/** Lays out `NumberField`s side by side, wrapping as they grow, above one shared message. */
export function FieldGroup({ children, ...message }: FieldMessageProps & { children: ReactNode }) {
  return (
    <View>
      <View style={styles.fields}>
        <IsInFieldGroupContext value>{children}</IsInFieldGroupContext>
      </View>
      <FieldMessage {...message} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
