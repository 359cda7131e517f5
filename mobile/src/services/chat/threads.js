import {
  readMessagesBefore,
  readMessagesSince,
  readOpenChats,
} from '../../api/chats';
import {
  lastUnbroken,
  messagesArrived,
  openChatsListed,
  RECENT_MESSAGES,
  selectMessages,
} from '../../store/threads';

const lacksRecent = (messages) =>
  messages.length < RECENT_MESSAGES && messages.at(-1)?.position !== 1;

/** Whether a chat's recent messages are all here, up to this one. */
export function isHeldUpTo(state, { chatId, position }) {
  const messages = selectMessages(state, chatId);
  return lastUnbroken(messages)?.position >= position && !lacksRecent(messages);
}

/** One page from before a position, or the newest page. */
export const loadEarlier = (chatId, before) => async (dispatch, getState) => {
  const messages = await readMessagesBefore(chatId, before, {
    dispatch,
    getState,
  });
  dispatch(messagesArrived({ chatId, messages }));
};

/** Fetches whatever a chat has missed. */
export const catchUp = (chatId) => async (dispatch, getState) => {
  const held = () => selectMessages(getState(), chatId);
  const unbroken = lastUnbroken(held());
  // A photo's link runs out, so held photos are read again too.
  const from = held().findLast((each) => each.mediaUrl || each === unbroken);
  if (from) {
    const messages = await readMessagesSince(chatId, from.sentAt, {
      dispatch,
      getState,
    });
    dispatch(messagesArrived({ chatId, messages }));
  }
  if (lacksRecent(held()))
    await dispatch(loadEarlier(chatId, held().at(-1)?.position));
};

/**
 * The meeting place is in these, so they must be here before the line goes, opened
 * or not. `all` is every chat of the member's, if the caller has them.
 */
export const catchUpOpenChats = (all) => async (dispatch, getState) => {
  const chats =
    all?.filter(({ readOnly }) => !readOnly) ??
    (await readOpenChats({ dispatch, getState }));
  dispatch(openChatsListed(chats.map(({ id }) => id)));
  for (const { id, lastMessage } of chats)
    if (lastMessage && !isHeldUpTo(getState(), lastMessage))
      await dispatch(catchUp(id));
};
