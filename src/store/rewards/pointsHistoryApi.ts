import { api, type PointsTransactionPage } from '../../api/generated';

/** `listPointsTransactions` as an infinite query, which the generator cannot produce. */
export const { usePointsHistoryInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    pointsHistory: build.infiniteQuery<PointsTransactionPage, void, number | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
      query: ({ pageParam }) => ({ url: '/rewards/transactions', params: { cursor: pageParam } }),
    }),
  }),
});
