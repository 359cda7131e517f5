import { SocketEvent } from '@nearlend/rules/vocabulary';
import { NO_ANSWER, serverAnswers } from '../../api/http';
import { messagesFailed, selectUnsent } from '../../store/outbox';
import { PhotoState } from '../../store/photos';
import { messageArrived } from '../../store/threads';
import { toastShown } from '../../store/toast';
import { ask } from '../connection/socket';
import { resumePhoto } from '../photos/resume-photos';
import { awaitPhotos } from '../photos/uploads';
import { catchUp } from './threads';

const TRIES = 2;
const NOT_UPLOADED = 'not_uploaded';
const IN_DOUBT = 'This may not have been sent. It is safe to retry.';

/** The entries that can go now, in their order. */
export const selectWaiting = (state, chatId) =>
  state.connection.online
    ? selectUnsent(state, chatId).filter(({ failure }) => !failure)
    : [];

const uploaded = (photoKey) => async (dispatch) => {
  dispatch(resumePhoto(photoKey));
  const [photo] = await dispatch(awaitPhotos(() => [photoKey]));
  if (photo.state === PhotoState.UPLOADED) return photo.url;
  throw { code: NOT_UPLOADED, message: photo.problem ?? 'Its photo is gone.' };
};

const fail =
  ({ chatId, clientId }, failure) =>
  (dispatch, getState) => {
    // Those behind it must not overtake it, unless all that is wrong is its photo.
    const clientIds =
      failure.code === NOT_UPLOADED
        ? [clientId]
        : selectWaiting(getState(), chatId).map((entry) => entry.clientId);
    dispatch(messagesFailed({ clientIds, failure }));
    if (getState().threads.watchedId !== chatId)
      dispatch(toastShown('A message was not sent.', ['Chat', { id: chatId }]));
  };

/** Ends with the entry stored, failed, or left waiting for a connection. Its `clientId` makes each repeat safe. */
export const deliver = (entry) => async (dispatch, getState) => {
  const { chatId, clientId, body, photoKey } = entry;
  const isWaiting = () =>
    selectWaiting(getState(), chatId).some(
      (each) => each.clientId === clientId,
    );

  async function send() {
    const mediaUrl = photoKey && (await dispatch(uploaded(photoKey)));
    if (!isWaiting()) return;
    const message = { chatId, clientId, body, mediaUrl };
    dispatch(messageArrived(await ask(SocketEvent.SEND, message)));
  }

  const findOut = () =>
    dispatch(catchUp(chatId)).then(
      () => true,
      () => false,
    );

  for (let tries = 1; isWaiting(); tries += 1) {
    try {
      await send();
    } catch ({ code, message }) {
      if (!isWaiting()) return;
      const inDoubt = code === NO_ANSWER && !(await findOut());
      if (code === NO_ANSWER || code === NOT_UPLOADED) {
        if (!(await serverAnswers())) return;
        if (tries < TRIES || !isWaiting()) continue;
      }
      dispatch(
        fail(entry, {
          code,
          message: inDoubt ? IN_DOUBT : `Not sent. ${message}`,
        }),
      );
    }
  }
};
