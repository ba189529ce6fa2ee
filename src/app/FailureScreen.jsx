import { ErrorState, Screen } from '../design-system';

export function FailureScreen({ title, message, onRetry }) {
  return (
    <Screen>
      <ErrorState title={title} message={message} onRetry={onRetry} />
    </Screen>
  );
}
