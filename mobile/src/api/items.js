import { api, itemTag, KEPT, pagedList } from '.';

const providesTags = ['Cards'];
const ofItem = (result, error, id) => [itemTag(id)];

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
    mapStart: build.query({ query: () => ({ url: '/map-start' }) }),
    lenderItems: build.query({
      query: (id) => ({ url: `/users/${id}/items`, params: { limit: 9 } }),
      providesTags,
    }),
  }),
});
