import { useInfiniteQuery } from '@tanstack/react-query';
import { queryClient } from '../../hooks/useServerQuery';
import { useSession } from '../../hooks/useSession';
import { getErrorMessage } from '../../services/errors';
import { fetchRevisions, REVISION_PAGE_SIZE } from '../../services/programHistory';

export function useRevisions(programId: string) {
  const session = useSession();
  const query = useInfiniteQuery(
    {
      queryKey: [session.userId, 'revisions', programId],
      queryFn: ({ pageParam }) => fetchRevisions(session, programId, pageParam),
      initialPageParam: undefined as number | undefined,
      getNextPageParam: (page) => page[REVISION_PAGE_SIZE - 1]?.revision,
    },
    queryClient,
  );
  const error = query.error && getErrorMessage(query.error);
  return {
    revisions: query.data?.pages.flat(),
    paging: {
      hasMore: query.hasNextPage,
      isLoading: query.isFetching,
      error,
      loadMore: () => void query.fetchNextPage(),
    },
  };
}
