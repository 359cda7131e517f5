import { api, itemTag, KEPT, pagedList } from '.';

const providesTags = ['Cards'];
const ofItem = (result, error, id) => [itemTag(id)];

async function followSaving({ id, saved }, { dispatch, queryFulfilled }) {
  const { data } = await queryFulfilled.catch(() => ({}));
  if (!data) return;
  dispatch(
    api.util.updateQueryData('savedItems', undefined, ({ pages }) => {
      for (const page of saved ? [] : pages)
        page.items = page.items.filter((item) => item.id !== id);
    }),
  );
  // A call that is already under way would stand in for this one, with an older answer.
  await dispatch(api.util.getRunningQueryThunk('savedItems'));
  dispatch(
    api.endpoints.savedItems.initiate(undefined, {
      subscribe: false,
      forceRefetch: true,
    }),
  );
}

export const itemCalls = api.injectEndpoints({
  endpoints: (build) => ({
    feed: pagedList(build, (params) => ({ url: '/items', params }), {
      providesTags,
      ...KEPT,
    }),
    item: build.query({
      query: (id) => ({ url: `/items/${encodeURIComponent(id)}` }),
      providesTags: ofItem,
      ...KEPT,
    }),
    reviews: pagedList(
      build,
      (id) => ({ url: `/items/${id}/reviews`, params: { limit: 5 } }),
      { providesTags: ofItem, ...KEPT },
    ),
    // No change drops it, since it must be there offline.
    savedItems: pagedList(
      build,
      () => ({ url: '/me/saved-items', params: { limit: 50 } }),
      KEPT,
    ),
    saveItem: build.mutation({
      query: ({ id, saved }) => ({
        method: saved ? 'PUT' : 'DELETE',
        url: `/me/saved-items/${id}`,
      }),
      onQueryStarted: followSaving,
    }),
    mapStart: build.query({ query: () => ({ url: '/map-start' }) }),
    lenderItems: build.query({
      query: (id) => ({ url: `/users/${id}/items`, params: { limit: 9 } }),
      providesTags,
    }),
  }),
});
