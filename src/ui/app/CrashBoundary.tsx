import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen kind="full">
      <EmptyState
        icon={TriangleAlert}
        title="This screen couldn’t be shown"
        message="Your covers, plans and rates are safe, and nothing has changed at IG."
        action={{ label: 'Try again', onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}

/** Each screen has its own, so that the tab bar and the back button outlive a render error. */
export function CrashBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>;
}
