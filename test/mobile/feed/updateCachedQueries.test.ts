import { QueryClient } from '@tanstack/react-query';
import { updateCachedQueries } from '../../../mobile/src/queries/updateCachedQueries';

const queryKey = ['posts'];

function createQueryClient() {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  queryClient.setQueryData(queryKey, { isLiked: false });
  return queryClient;
}

test('a change survives a fetch that started before it', async () => {
  const queryClient = createQueryClient();
  const fetching = queryClient.fetchQuery({
    queryKey,
    queryFn: async () => ({ isLiked: false }),
  });

  updateCachedQueries(queryClient, queryKey, () => ({ isLiked: true }));
  await fetching;

  expect(queryClient.getQueryData(queryKey)).toEqual({ isLiked: true });
});

test('a change leaves an invalidated query stale', async () => {
  const queryClient = createQueryClient();
  await queryClient.invalidateQueries({ queryKey });

  updateCachedQueries(queryClient, queryKey, () => ({ isLiked: true }));

  expect(
    queryClient.getQueryCache().find({ queryKey }).isStaleByTime(30_000),
  ).toBe(true);
});
