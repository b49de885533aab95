import { createContext, useContext, type Ref } from 'react';
import type { ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

export type ScreenScrollRef = Ref<KeyboardAwareScrollViewRef>;

/** A context, because FlashList forwards no custom props to its scroll component. */
export const FooterHeightContext = createContext(0);

/** Keeps the bottom of a field and its error message visible below the caret. */
const CARET_CLEARANCE = 64;

export function ScreenScrollView(props: ScrollViewProps & { ref?: ScreenScrollRef }) {
  const footerHeight = useContext(FooterHeightContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + CARET_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      // A hardware keyboard can then scroll a screen that has no controls.
      tabIndex={0}
      {...props}
    />
  );
}
