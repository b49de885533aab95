import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FallbackProps } from 'react-error-boundary';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen kind="full">
      <EmptyState
        icon={TriangleAlert}
        title="This screen couldn’t be shown"
        message="Your covers, plans and rates are safe, and nothing has changed at IG."
        action={{ label: 'Back to Home', onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}
