import { Button, EmptyState } from '@stagecue/ui';
import type { FallbackProps } from 'react-error-boundary';

export function ScreenError({
  error,
  resetErrorBoundary,
  alone,
}: FallbackProps & { alone?: boolean }) {
  const cause = error instanceof Error ? error.message : String(error);
  return (
    <EmptyState
      isError
      alone={alone}
      icon="error-outline"
      title="This screen failed"
      message={`Sound goes on and your set is safe. (${cause})`}
    >
      <Button name="Try again" tone="main" onPress={resetErrorBoundary} />
    </EmptyState>
  );
}
