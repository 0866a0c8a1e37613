import { QueryClient, useQuery } from '@tanstack/react-query';
import { getErrorMessage } from '../services/errors';
import { useSession } from './useSession';

/** For data that is read online only. Nothing is kept once its screen closes. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, gcTime: 0, networkMode: 'always', refetchOnWindowFocus: false },
  },
});

export function useServerQuery<Data>(
  key: readonly unknown[],
  fetchData: () => Promise<Data>,
  isEnabled = true,
) {
  const { userId } = useSession();
  const { data, error, isFetching, refetch } = useQuery(
    { queryKey: [userId, ...key], queryFn: fetchData, enabled: isEnabled },
    queryClient,
  );
  return {
    data,
    isLoading: isFetching && data === undefined,
    error: error && getErrorMessage(error),
    refetch: () => refetch(),
  };
}
