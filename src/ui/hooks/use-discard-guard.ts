import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export interface DiscardGuard {
  /** True while a blocked navigation waits for `discardChanges` or `keepEditing`. */
  readonly isConfirming: boolean;
  readonly discardChanges: () => void;
  readonly keepEditing: () => void;
  /** Goes back without the confirmation: call it after a successful save or delete. */
  readonly closeEditor: () => void;
}

/** Blocks back navigation while `hasChanges` is true. Render `DiscardConfirmation` with the result. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isClosing = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isClosing.current) return navigation.dispatch(data.action);
    // With large text, the confirmation does not fit above the keyboard.
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return {
    isConfirming: hasChanges && blockedAction !== null,
    discardChanges: () => {
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    keepEditing: () => {
      setBlockedAction(null);
    },
    closeEditor: () => {
      isClosing.current = true;
      navigation.goBack();
    },
  };
}
