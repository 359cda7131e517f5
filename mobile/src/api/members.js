import { api, pagedList } from '.';

const urlOf = (id, part = '') => `/users/${encodeURIComponent(id)}${part}`;

export const memberCalls = api.injectEndpoints({
  endpoints: (build) => ({
    member: build.query({ query: (id) => ({ url: urlOf(id) }) }),
    memberItems: pagedList(build, (id) => ({ url: urlOf(id, '/items') }), {
      providesTags: ['Cards'],
    }),
    memberReviews: pagedList(build, (id) => ({
      url: urlOf(id, '/reviews'),
      params: { limit: 5 },
    })),
  }),
});
