import { colors } from '../theme/tokens';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ReadError({ onRetry }) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      iconColor={colors.warning}
      title="Couldn't load this"
      message="Nothing was lost. Give it another go."
    >
      <Button label="Try again" onPress={() => onRetry()} />
    </EmptyState>
  );
}

/** Renders `children(data)` once `query` has data. A local read is too short for a spinner. */
export function QueryContent({ query, children }) {
  if (query.isError) {
    return <ReadError onRetry={query.refetch} />;
  }
  return query.isPending ? null : children(query.data);
}
