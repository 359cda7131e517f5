import { api, pagedList, post, put, remove } from '.';
import { DESK_TAGS } from './claims';

const blockUrl = (id) => `/me/blocks/${encodeURIComponent(id)}`;

export const moderationCalls = api.injectEndpoints({
  endpoints: (build) => ({
    blocks: pagedList(build, () => ({ url: '/me/blocks' }), {
      providesTags: ['Blocks'],
    }),
    block: build.query({
      query: (id) => ({ url: blockUrl(id) }),
      providesTags: ['Blocks'],
    }),
    setBlock: build.mutation({
      query: ({ id, blocked }) => (blocked ? put : remove)(blockUrl(id)),
      invalidatesTags: (answer) => (answer ? ['Blocks', 'Cards', 'Item'] : []),
    }),
    fileReport: build.mutation({
      query: ({ key, ...fields }) => post('/reports', fields, key),
    }),
    reportQueue: pagedList(
      build,
      (state) => ({ url: '/agent/reports', params: { state } }),
      { providesTags: DESK_TAGS },
    ),
    report: build.query({
      query: (id) => ({ url: `/agent/reports/${encodeURIComponent(id)}` }),
      providesTags: DESK_TAGS,
    }),
    moderate: build.mutation({
      query: ({ key, ...fields }) => post('/agent/moderations', fields, key),
      invalidatesTags: [...DESK_TAGS, 'Cards', 'Item'],
    }),
  }),
});
