/*
 * The part of the drafts slice behind List several. A member has one batch: the `names`
 * of its rows, each an ordinary draft, and the parts that are `shared` by all of them.
 * While it `isPublishing`, it counts the rows that are `published` and so have left it.
 */

const NO_BATCH = Object.freeze({
  names: [],
  shared: {},
  isPublishing: false,
  published: 0,
});

function change(state, userId, changes) {
  state.batches[userId] = { ...NO_BATCH, ...state.batches[userId], ...changes };
}

export const BATCH_REDUCERS = {
  /** They go `after` a row, or else last. */
  rowsAdded(state, { payload: { userId, names, after } }) {
    const all = [...(state.batches[userId]?.names ?? [])];
    all.splice(after ? all.indexOf(after) + 1 : all.length, 0, ...names);
    change(state, userId, { names: all });
  },
  sharedChanged(state, { payload: { userId, changes } }) {
    const shared = { ...state.batches[userId]?.shared, ...changes };
    change(state, userId, { shared });
  },
  batchStarted(state, { payload: { userId } }) {
    change(state, userId, { isPublishing: true });
  },
  batchEnded(state, { payload: { userId } }) {
    if (state.batches[userId].names.length === 0) delete state.batches[userId];
    else change(state, userId, { isPublishing: false, published: 0 });
  },
};

export function leaveBatch(batch, name, isPublished) {
  if (!batch?.names.includes(name)) return;
  batch.names = batch.names.filter((other) => other !== name);
  if (isPublished && batch.isPublishing) batch.published += 1;
  if (batch.names.length === 0) batch.shared = {};
}

export const selectBatch = (state) =>
  state.drafts.batches[state.session.user?.id] ?? NO_BATCH;

/** Its run is one of Publish all's, which speaks for them together. */
export function selectGoesWithBatch(state, name) {
  const { isPublishing, names } = selectBatch(state);
  return isPublishing && names.includes(name);
}

export const selectRowsUnderWay = (state) =>
  selectBatch(state).names.filter((name) => state.drafts.progress[name].runId)
    .length;

/** Compare results shallowly. */
export const selectBatchPhotoKeys = (state) =>
  selectBatch(state).names.flatMap(
    (name) => state.drafts.byName[name].photoKeys ?? [],
  );
