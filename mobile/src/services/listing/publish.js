import { untilServerAnswers } from '../../api/base-query';
import { isSignedOut, NO_ANSWER } from '../../api/http';
import { selectGoesWithBatch } from '../../store/batch';
import {
  runEnded,
  runStarted,
  selectIsOwnDraft,
  selectOwnDraftNames,
  selectProgress,
  selectStoredDraft,
} from '../../store/drafts';
import { photoByKey, PhotoState } from '../../store/photos';
import { newId } from '../../utils/ids';
import { resumePhoto } from '../photos/resume-photos';
import { sumUpBatch } from './batch-outcome';
import {
  failRun,
  INCOMPLETE,
  isInDoubt,
  NOT_ARRIVED,
  STOPPED_LATE,
} from './failures';
import { inTurn, sendDraft } from './send-draft';
import { settleDraft } from './settle';

/* A run takes one draft to the server, whichever screen is open. It reads the draft from the store. */

const STOPPED = { code: 'stopped' };

// The ids of the runs under way. A stored id that is not here was cut short by a restart.
const running = new Set();

const MOST_BATCH_TRIES = 5;

/** Nobody watches a whole garage go up, so a batch waits out a bad line. Any other run fails, and says so. */
async function keepTrying(run, attempt) {
  const { name, dispatch, getState, checkWanted } = run;
  const failedPhotos = () =>
    (selectStoredDraft(getState(), name)?.photoKeys ?? []).filter(
      (key) => photoByKey(getState().photos, key).state === PhotoState.FAILED,
    );
  const mayPass = (failure) =>
    selectGoesWithBatch(getState(), name) &&
    (failure.code === NO_ANSWER ||
      (failure === INCOMPLETE && failedPhotos().length > 0));

  for (let tries = 1; ; tries += 1) {
    try {
      return await attempt();
    } catch (failure) {
      if (tries === MOST_BATCH_TRIES || !mayPass(failure)) throw failure;
    }
    await untilServerAnswers(run);
    checkWanted();
    for (const key of failedPhotos()) dispatch(resumePhoto(key));
  }
}

const carryOut =
  (name, runId, { shownItem, resumed }) =>
  async (dispatch, getState) => {
    const isWanted = () =>
      selectIsOwnDraft(getState(), name) &&
      selectProgress(getState(), name).runId === runId;
    function checkWanted() {
      if (!isWanted()) throw STOPPED;
    }

    const run = { name, runId, dispatch, getState, checkWanted };

    running.add(runId);
    try {
      await keepTrying(run, async () => {
        if (resumed) await inTurn(dispatch, settleDraft(name));
        checkWanted();
        await sendDraft(run, shownItem);
      });
    } catch (failure) {
      if (isWanted() ? failure.code === NO_ANSWER : isInDoubt(getState(), name))
        await dispatch(settleQuietly(name));
      // A run that outlives its sign-in goes on when that member returns.
      if (isWanted() && !isSignedOut(failure)) dispatch(failRun(name, failure));
    } finally {
      running.delete(runId);
      dispatch(sumUpBatch());
    }
  };

// With no answer, the next connection asks again.
const settleQuietly = (name) => (dispatch, getState) =>
  inTurn(dispatch, settleDraft(name)).then(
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
  dispatch(sumUpBatch());
};
