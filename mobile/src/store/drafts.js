import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from '../api/events';

const NEW = 'new';

/** A draft belongs to one account, and to either a new listing or one item's edit. */
export const draftName = (userId, itemId = NEW) => `${userId}/${itemId}`;

export function partsOfName(name) {
  const [userId, itemId] = name.split('/');
  return { userId, itemId: itemId === NEW ? undefined : itemId };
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

function remove(state, name) {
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
  initialState: { byName: {}, progress: {}, lastPins: {} },
  reducers: {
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
    draftFinished: (state, { payload: name }) => remove(state, name),
    draftRemoved: (state, { payload: name }) => remove(state, name),
    /** `home` is the member's home area at the time. */
    pinUsed(state, { payload: { userId, pin, home } }) {
      state.lastPins[userId] = { ...pin, home };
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
