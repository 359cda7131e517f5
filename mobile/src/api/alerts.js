import { api, pagedList, post } from '.';

const afterChange = { invalidatesTags: ['Alerts'] };

export const alertCalls = api.injectEndpoints({
  endpoints: (build) => ({
    alerts: pagedList(build, () => ({ url: '/me/alerts' }), {
      providesTags: ['Alerts'],
    }),
    keepSearch: build.mutation({
      query: (search) => post('/me/alerts', search),
      ...afterChange,
    }),
    deleteAlert: build.mutation({
      query: (id) => ({ method: 'DELETE', url: `/me/alerts/${id}` }),
      ...afterChange,
    }),
    wanted: build.query({ query: (params) => ({ url: '/wanted', params }) }),
  }),
});
