import { NO_ANSWER } from '../../api/http';
import { selectGoesWithBatch } from '../../store/batch';
import {
  partsOfName,
  runEnded,
  selectDraftTitle,
  selectProgress,
} from '../../store/drafts';
import { toastShown } from '../../store/toast';
import { navigator } from '../navigator';

/** The form works out for itself what is wrong, so that no message outlives its cause. */
export const INCOMPLETE = { code: 'incomplete' };

export const STOPPED_LATE = {
  code: NO_ANSWER,
  message: 'It was already on its way, and may still go through.',
};

export const NOT_ARRIVED = {
  code: 'not_arrived',
  message: 'It did not go through.',
};

export const isInDoubt = (state, name) =>
  selectProgress(state, name).failure?.code === NO_ANSWER;

const NO_CONNECTION = 'The connection failed. Try again.';

/** A few words on how a run ended. With no answer, it may have worked after all. */
export function verdictOn(name, failure) {
  if (failure.code === NO_ANSWER) return 'interrupted';
  return partsOfName(name).itemId ? 'not saved' : 'not published';
}

/** The screen of a draft, and its params. */
export function formOf(name) {
  const { itemId, slot } = partsOfName(name);
  return itemId ? ['EditItem', { id: itemId }] : ['UploadItem', { id: slot }];
}

export function isOnScreen([screen, params]) {
  const route = navigator.isReady() && navigator.getCurrentRoute();
  return route?.name === screen && route.params?.id === params?.id;
}

/** The failure stays with the draft. A member who has left its form is told at once. */
export const failRun =
  (name, { code, message, fields, untilOnline }) =>
  (dispatch, getState) => {
    const failure = {
      code,
      fields,
      message: untilOnline ? NO_CONNECTION : message,
    };
    dispatch(runEnded({ name, failure }));
    if (isOnScreen(formOf(name)) || selectGoesWithBatch(getState(), name))
      return;
    const title = selectDraftTitle(getState(), name);
    dispatch(
      toastShown(`“${title}” was ${verdictOn(name, failure)}.`, formOf(name)),
    );
  };
