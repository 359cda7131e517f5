import { LIMITS } from '@nearlend/rules/limits';
import { api, KEPT, pagedList, post } from '.';

const messagesUrl = (chatId) => `/chats/${encodeURIComponent(chatId)}/messages`;

async function readSince({ chatId, since }, _api, _options, send) {
  const messages = [];
  let cursor;
  do {
    const { data, error } = await send({
      url: messagesUrl(chatId),
      params: { since, cursor, limit: LIMITS.pageSizeMax },
    });
    if (error) return { error };
    messages.push(...data.items);
    cursor = data.nextCursor;
  } while (cursor);
  return { data: messages };
}

export const chatCalls = api.injectEndpoints({
  endpoints: (build) => ({
    chats: pagedList(build, () => ({ url: '/chats' }), {
      providesTags: ['Chats'],
      ...KEPT,
    }),
    messages: pagedList(build, (chatId) => ({ url: messagesUrl(chatId) }), {
      keepUnusedDataFor: 0,
    }),
    messagesSince: build.query({ queryFn: readSince, keepUnusedDataFor: 0 }),
    notices: pagedList(build, () => ({ url: '/notices' }), {
      providesTags: ['Notices'],
    }),
    markNoticesSeen: build.mutation({
      query: (which) => post('/notices/seen', which),
      invalidatesTags: (result, error) => (error ? [] : ['Notices']),
    }),
  }),
});
