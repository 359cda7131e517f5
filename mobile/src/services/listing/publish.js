import { isSignedOut, NO_ANSWER } from '../../api/http';
import {
  runEnded,
  runStarted,
  selectIsOwnDraft,
  selectOwnDraftNames,
  selectProgress,
} from '../../store/drafts';
import { newId } from '../../utils/ids';
import { failRun, isInDoubt, NOT_ARRIVED, STOPPED_LATE } from './failures';
import { sendDraft } from './send-draft';
import { settleDraft } from './settle';

/* A run takes one draft to the server, whichever screen is open. It reads the draft from the store. */

const STOPPED = { code: 'stopped' };

// The ids of the runs under way. A stored id that is not here was cut short by a restart.
const running = new Set();

const carryOut =
  (name, runId, { shownItem, resumed }) =>
  async (dispatch, getState) => {
    const isWanted = () =>
      selectIsOwnDraft(getState(), name) &&
      selectProgress(getState(), name).runId === runId;
    function checkWanted() {
      if (!isWanted()) throw STOPPED;
    }

    running.add(runId);
    try {
      if (resumed) await dispatch(settleDraft(name));
      checkWanted();
      await sendDraft(
        { name, runId, dispatch, getState, checkWanted },
        shownItem,
      );
    } catch (failure) {
      if (isWanted() ? failure.code === NO_ANSWER : isInDoubt(getState(), name))
        await dispatch(settleQuietly(name));
      // A run that outlives its sign-in goes on when that member returns.
      if (isWanted() && !isSignedOut(failure)) dispatch(failRun(name, failure));
    } finally {
      running.delete(runId);
    }
  };

// With no answer, the next connection asks again.
const settleQuietly = (name) => (dispatch, getState) =>
  dispatch(settleDraft(name)).then(
    () =>
      isInDoubt(getState(), name) &&
      dispatch(runEnded({ name, failure: NOT_ARRIVED })),
    () => {},
  );

/** Publishes a new listing or, given the item as its form shows it, saves an edit. */
export const publishDraft = (name, shownItem) => (dispatch) => {
  const runId = newId();
  dispatch(runStarted({ name, runId }));
  return dispatch(carryOut(name, runId, { shownItem }));
};

export const stopPublishing = (name) => (dispatch, getState) =>
  dispatch(
    selectProgress(getState(), name).hasLeft
      ? failRun(name, STOPPED_LATE)
      : runEnded({ name }),
  );

/** Finds out what became of the member's drafts, and goes on with runs that were cut short. */
export const resumeDrafts = () => (dispatch, getState) => {
  for (const name of selectOwnDraftNames(getState())) {
    const { runId } = selectProgress(getState(), name);
    if (!runId) dispatch(settleQuietly(name));
    else if (!running.has(runId))
      dispatch(carryOut(name, runId, { resumed: true }));
  }
};
