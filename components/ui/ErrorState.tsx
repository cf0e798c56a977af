import type { ReactNode } from 'react';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => unknown;
}

export function ErrorState({
  title = 'We couldn’t load this',
  message = 'Everything you saved is still on this phone.',
  onRetry,
}: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      illustration="spill"
      title={title}
      message={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
