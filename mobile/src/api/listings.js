import { api, BOOKED_CARDS, itemTag, KEPT, pagedList, patch, post } from '.';
import { itemCalls } from './items';

const afterChange = {
  invalidatesTags: (item) => (item ? ['Cards', itemTag(item.id)] : []),
};

/** A lender's own items. */
export const listingCalls = api.injectEndpoints({
  endpoints: (build) => ({
    ownItems: pagedList(build, () => ({ url: '/me/items' }), {
      providesTags: ['Cards', BOOKED_CARDS],
      ...KEPT,
    }),
    foundOwnItems: pagedList(
      build,
      (params) => ({ url: '/me/items', params }),
      {
        providesTags: ['Cards', BOOKED_CARDS],
      },
    ),
    publishItem: build.mutation({
      query: ({ key, fields }) => post('/items', fields, key),
      ...afterChange,
    }),
    changeItem: build.mutation({
      query: ({ id, key, ...fields }) => patch(`/items/${id}`, fields, key),
      ...afterChange,
    }),
    setStatuses: build.mutation({
      query: (fields) => patch('/me/items', fields),
      invalidatesTags: (answer) => (answer ? ['Cards'] : []),
    }),
    deleteItem: build.mutation({
      query: (id) => ({ method: 'DELETE', url: `/items/${id}` }),
      ...afterChange,
    }),
  }),
});

/** The item as the server has it now, or a rejection. Every cached copy learns the same. */
export const readFreshItem = (id) => async (dispatch) => {
  // A call that is already under way would stand in for this one, with an older answer.
  await dispatch(api.util.getRunningQueryThunk('item', id));
  const options = { subscribe: false, forceRefetch: true };
  return dispatch(itemCalls.endpoints.item.initiate(id, options)).unwrap();
};

/** Shows a new item in My items without waiting for the list to reload. */
export const listFirst = (item) =>
  listingCalls.util.updateQueryData('ownItems', undefined, ({ pages }) => {
    const isListed = pages.some(({ items }) =>
      items.some(({ id }) => id === item.id),
    );
    if (!isListed) pages[0].items.unshift(item);
  });
