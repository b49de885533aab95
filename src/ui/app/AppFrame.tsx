import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Haptics } from '../../services';
import { fontSources } from '../../theme/fonts';
import { useColors } from '../../theme/use-colors';
import { HapticsContext } from '../components/haptics-context';
import { CrashBoundary } from './CrashBoundary';

interface AppFrameProps {
  haptics: Haptics;
  isLoading: boolean;
  onReady: (() => void) | undefined;
  children: ReactNode;
}

/** The providers that both stores share. It shows `children` once the fonts and data are in. */
export function AppFrame({ haptics, isLoading, onReady, children }: AppFrameProps) {
  const colors = useColors();
  // If Inter fails to load, the system font takes its place.
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const isReady = !isLoading && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <HapticsContext value={haptics}>
          <StatusBar style="auto" />
          <View style={{ flex: 1, backgroundColor: colors.background }}>
            <CrashBoundary>{isReady && children}</CrashBoundary>
          </View>
        </HapticsContext>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
