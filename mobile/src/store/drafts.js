import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from '../api/events';
import { BATCH_REDUCERS, leaveBatch } from './batch';

const NEW = 'new';

/* A draft belongs to one account, and to either one item's edit or a new listing. */

export const editName = (userId, itemId) => `${userId}/${itemId}`;

/** A member's first new listing has no `slot`, and each further one has its own. */
export const newListingName = (userId, slot) =>
  [userId, NEW, ...(slot ? [slot] : [])].join('/');

export function partsOfName(name) {
  const [userId, subject, ...slot] = name.split('/');
  return subject === NEW
    ? { userId, slot: slot.join('/') || undefined }
    : { userId, itemId: subject };
}

/** What the server may have received of a draft. */
export const Sent = Object.freeze({
  NOTHING: 'nothing',
  THIS_VERSION: 'this_version',
  SOME_VERSION: 'some_version',
});

// The first release kept no progress.
const UNKNOWN = Object.freeze({ sent: Sent.SOME_VERSION });

function endRun(state, name, changes) {
  const { runId, hasLeft, failure, ...progress } =
    state.progress[name] ?? UNKNOWN;
  state.progress[name] = { ...progress, ...changes };
  return state.progress[name];
}

function remove(state, name, { isPublished } = {}) {
  leaveBatch(state.batches[partsOfName(name).userId], name, isPublished);
  delete state.byName[name];
  delete state.progress[name];
}

/**
 * `byName` holds only what the member has changed, of a blank listing or of an item.
 * A draft's `progress` has a `runId` while it is being published or saved, `hasLeft`
 * once that run's request is out, the `failure` of its last run, and `publishedAs`
 * if an earlier version became an item.
 */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {
    byName: {},
    progress: {},
    lastPins: {},
    lastMeetups: {},
    batches: {},
  },
  reducers: {
    ...BATCH_REDUCERS,
    /** A change also ends a run, so that nothing goes out that the member has not asked to send. */
    draftChanged(state, { payload: { name, draft, itemTitle } }) {
      if (!state.byName[name]) state.progress[name] = { sent: Sent.NOTHING };
      state.byName[name] = draft;
      const progress = endRun(state, name, { itemTitle });
      if (progress.sent === Sent.THIS_VERSION)
        progress.sent = Sent.SOME_VERSION;
    },
    runStarted(state, { payload: { name, runId } }) {
      endRun(state, name, { runId });
    },
    draftSent(state, { payload: name }) {
      const progress = state.progress[name];
      progress.hasLeft = true;
      if (progress.sent === Sent.NOTHING) progress.sent = Sent.THIS_VERSION;
    },
    /** The server refused the only request that it ever got of this draft. */
    draftRefused(state, { payload: name }) {
      state.progress[name].sent = Sent.NOTHING;
    },
    runEnded(state, { payload: { name, failure } }) {
      if (state.byName[name]) endRun(state, name, { failure });
    },
    /** Its request id has made an item, so from here on the draft is another listing. */
    draftRenewed(state, { payload: { name, requestId, publishedAs } }) {
      state.byName[name].requestId = requestId;
      state.progress[name] = { sent: Sent.NOTHING, publishedAs };
    },
    draftFinished: (state, { payload: name }) =>
      remove(state, name, { isPublished: true }),
    draftRemoved: (state, { payload: name }) => remove(state, name),
    /** `home` is the member's home area at the time. */
    pinUsed(state, { payload: { userId, pin, home } }) {
      state.lastPins[userId] = { ...pin, home };
    },
    meetupUsed(state, { payload: { userId, meetupPref } }) {
      state.lastMeetups[userId] = meetupPref;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, () => draftsSlice.getInitialState()),
});

export const {
  draftChanged,
  runStarted,
  draftSent,
  draftRefused,
  runEnded,
  draftRenewed,
  draftFinished,
  draftRemoved,
  pinUsed,
  meetupUsed,
  rowsAdded,
  sharedChanged,
  batchStarted,
  batchEnded,
} = draftsSlice.actions;

export const selectStoredDraft = (state, name) => state.drafts.byName[name];
export const selectProgress = (state, name) =>
  state.drafts.progress[name] ?? UNKNOWN;

export const selectDraftTitle = (state, name) =>
  selectStoredDraft(state, name)?.title?.trim() ||
  (selectProgress(state, name).itemTitle ?? 'No title yet');

export const selectIsOwnDraft = (state, name) =>
  partsOfName(name).userId === state.session.user?.id;

/** Compare results shallowly. */
export const selectOwnDraftNames = (state) =>
  Object.keys(state.drafts.byName).filter((name) =>
    selectIsOwnDraft(state, name),
  );
