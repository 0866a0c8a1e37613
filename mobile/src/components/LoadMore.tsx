import type { Paging } from '../hooks/records/useEarlierPages';
import { Button } from './Button';
import { Card } from './Card';
import { ErrorBanner } from './states/Banner';

export function LoadMore({ label, paging }: { label: string; paging: Paging }) {
  if (!paging.hasMore) return null;
  return (
    <Card>
      <ErrorBanner message={paging.error} />
      <Button label={label} isBusy={paging.isLoading} onPress={paging.loadMore} />
    </Card>
  );
}
