import { EmptyState } from '../EmptyState';

interface ErrorStateProps {
  /** What failed, such as "We couldn’t load flights". */
  title: string;
  message?: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({
  title,
  message = 'Check your connection, then try again.',
  onRetry,
  isRetrying,
}: ErrorStateProps) {
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="warning"
      title={title}
      message={message}
      action={{ label: 'Retry', icon: 'refresh', isLoading: isRetrying, onPress: onRetry }}
    />
  );
}
