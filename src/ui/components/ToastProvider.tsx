import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/layout';
import { Toast, type ToastProps } from './Toast';

type ShowToast = (toast: ToastProps) => void;

interface Clearance {
  height: number;
}

const DURATION_MS = 4_000;
const DURATION_WITH_ACTION_MS = 10_000;
/** Clears the tab bar. */
const MIN_CLEARANCE = 72;

const ToastContext = createContext<ShowToast | null>(null);
const SetClearancesContext = createContext<Dispatch<SetStateAction<Clearance[]>> | null>(null);

/** Keeps toasts at least `height` above the bottom safe area while the caller is mounted. */
export function useToastClearance(height: number): void {
  const setClearances = useContext(SetClearancesContext);
  useEffect(() => {
    if (!setClearances || height <= MIN_CLEARANCE) return undefined;
    const clearance = { height };
    setClearances((clearances) => [...clearances, clearance]);
    return () => setClearances((clearances) => clearances.filter((other) => other !== clearance));
  }, [setClearances, height]);
}

export function useShowToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useShowToast must be called inside a ToastProvider.');
  return showToast;
}

/** Shows one toast at a time above `children`, so that a toast outlives the screen that sent it. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastProps | null>(null);
  const [clearances, setClearances] = useState<Clearance[]>([]);
  const clearanceHeight = Math.max(MIN_CLEARANCE, ...clearances.map(({ height }) => height));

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
        <SetClearancesContext value={setClearances}>{children}</SetClearancesContext>
        {toast && (
          <KeyboardStickyView
            offset={{ opened: insets.bottom }}
            style={[styles.overlay, { bottom: insets.bottom + clearanceHeight }]}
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
