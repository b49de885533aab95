import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/layout';
import { Toast, type ToastProps } from './Toast';

type ShowToast = (toast: ToastProps) => void;

const DURATION_MS = 4_000;
const DURATION_WITH_ACTION_MS = 10_000;
/** Clears the tab bar, and a footer with one button and a line of links. */
const BOTTOM_CLEARANCE = 112;

const ToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useShowToast must be called inside a ToastProvider.');
  return showToast;
}

/** Shows one toast at a time above `children`, so that a toast outlives the screen that sent it. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastProps | null>(null);

  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const dismissingAction = toast?.action && {
    label: toast.action.label,
    onPress: () => {
      setToast(null);
      toast.action?.onPress();
    },
  };

  return (
    <ToastContext value={setToast}>
      <View style={styles.container}>
        {children}
        {toast && (
          <KeyboardStickyView
            offset={{ opened: insets.bottom }}
            style={[styles.overlay, { bottom: insets.bottom + BOTTOM_CLEARANCE }]}
          >
            <Toast key={toast.message} message={toast.message} action={dismissingAction} />
          </KeyboardStickyView>
        )}
      </View>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: spacing.screenEdge,
    right: spacing.screenEdge,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
