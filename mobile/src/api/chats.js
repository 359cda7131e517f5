import { LIMITS } from '@nearlend/rules/limits';
import { api, baseQuery, KEPT, pagedList, post } from '.';

const chatUrl = (chatId) => `/chats/${encodeURIComponent(chatId)}`;
const messagesUrl = (chatId) => `${chatUrl(chatId)}/messages`;

async function readPage(url, params, store) {
  const { data, error } = await baseQuery(
    { url, params: { ...params, limit: LIMITS.pageSizeMax } },
    store,
  );
  if (error) throw error;
  return data;
}

async function readAll(url, params, store) {
  const { items, nextCursor: cursor } = await readPage(url, params, store);
  if (!cursor) return items;
  return [...items, ...(await readAll(url, { ...params, cursor }, store))];
}

// Messages also come by socket, so they are gathered in store/threads.js and not cached here.
export const readMessagesSince = (chatId, since, store) =>
  readAll(messagesUrl(chatId), { since }, store);

export const readMessagesBefore = async (chatId, before, store) =>
  (await readPage(messagesUrl(chatId), { before }, store)).items;

export const readOpenChats = (store) =>
  readAll('/chats', { only: 'open' }, store);

export const chatCalls = api.injectEndpoints({
  endpoints: (build) => ({
    chats: pagedList(build, () => ({ url: '/chats' }), {
      providesTags: ['Chats'],
      ...KEPT,
    }),
    chat: build.query({
      query: (chatId) => ({ url: chatUrl(chatId) }),
      providesTags: ['Chats'],
      ...KEPT,
    }),
    notices: pagedList(build, () => ({ url: '/notices' }), {
      providesTags: ['Notices'],
      ...KEPT,
    }),
    markNoticesSeen: build.mutation({
      query: (which) => post('/notices/seen', which),
      invalidatesTags: (result, error) => (error ? [] : ['Notices']),
    }),
  }),
});

const selectChats = chatCalls.endpoints.chats.select();
const selectNotices = chatCalls.endpoints.notices.select();

export const selectUnreadCount = (state) =>
  (selectChats(state).data?.pages[0].unreadTotal ?? 0) +
  (selectNotices(state).data?.pages[0].unseen ?? 0);
