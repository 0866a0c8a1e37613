import { Button } from '../Button';
import { LoadingCard, MessageCard } from './MessageCard';

interface QueryFallbackProps {
  /** Completes "Loading …", as in "the team". */
  subject: string;
  error: string | null;
  onRetry: () => unknown;
}

/** Shown in place of online-only data that has not arrived. */
export function QueryFallback({ subject, error, onRetry }: QueryFallbackProps) {
  if (error === null) return <LoadingCard label={`Loading ${subject}…`} />;
  return (
    <MessageCard icon="alert-circle-outline" title={`Couldn’t load ${subject}`} message={error}>
      <Button label="Try again" onPress={onRetry} />
    </MessageCard>
  );
}
