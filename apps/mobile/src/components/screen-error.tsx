import { Button, EmptyState } from '@stagecue/ui';
import type { FallbackProps } from 'react-error-boundary';

export function ScreenError({ error, resetErrorBoundary }: FallbackProps) {
  const cause = error instanceof Error ? error.message : String(error);
  return (
    <EmptyState
      isError
      icon="error-outline"
      title="This screen failed"
      message={`Sound goes on and your set is safe. (${cause})`}
    >
      <Button name="Try again" tone="main" onPress={resetErrorBoundary} />
    </EmptyState>
  );
}
