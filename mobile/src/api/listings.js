import { api, KEPT, pagedList, patch, post } from '.';

const afterChange = {
  invalidatesTags: (item) =>
    item ? ['Cards', { type: 'Item', id: item.id }] : [],
};

/** A lender's own items. */
export const listingCalls = api.injectEndpoints({
  endpoints: (build) => ({
    ownItems: pagedList(build, () => ({ url: '/me/items' }), {
      providesTags: ['Cards'],
      ...KEPT,
    }),
    publishItem: build.mutation({
      query: ({ key, fields }) => post('/items', fields, key),
      ...afterChange,
    }),
    changeItem: build.mutation({
      query: ({ id, ...fields }) => patch(`/items/${id}`, fields),
      ...afterChange,
    }),
    deleteItem: build.mutation({
      query: (id) => ({ method: 'DELETE', url: `/items/${id}` }),
      ...afterChange,
    }),
  }),
});
