import { loadEarlierPage, type PagedList } from '../../services/sync/earlierPages';
import { useAction } from '../useAction';
import { useSession } from '../useSession';
import { useWard, useWardEntry } from '../useWard';

export interface Paging {
  hasMore: boolean;
  isLoading: boolean;
  error: string | null;
  loadMore: () => void;
}

export function useEarlierPages<Entry>(list: PagedList<Entry>, snapshotHasMore = false) {
  const session = useSession();
  const { wardId } = useWard();
  const pages = useWardEntry(list.getStore(session.stores));
  const { runTask, isBusy, error } = useAction();
  const paging: Paging = {
    hasMore: pages?.hasMore ?? snapshotHasMore,
    isLoading: isBusy,
    error,
    loadMore: () => runTask(() => loadEarlierPage(session, list, wardId)),
  };
  return { entries: pages?.entries, paging };
}
