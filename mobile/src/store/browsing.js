import { distanceKm } from '@nearlend/rules/geography';
import { LIMITS } from '@nearlend/rules/limits';
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { endsSignIn } from '../api/events';
import { itemCalls } from '../api/items';
import { selectUser } from './session';

export const Where = Object.freeze({
  DEVICE: 'device',
  HOME: 'home',
  SPOT: 'spot',
  /** Never chosen: it stands in while the device cannot say where it is. */
  LAST: 'last',
});

/** How the latest try for a position ended. */
const Fix = Object.freeze({
  EXACT: 'exact',
  ROUGH: 'rough',
  DELAYED: 'delayed',
  FAILED: 'failed',
  REFUSED: 'refused',
});

const RECENT_SEARCHES = 8;
// A fix wanders by tens of metres, which is no reason to reload the list.
const SAME_PLACE_M = 100;
const EXACT_M = 100;

/** Whether a position that may be off by `metres` will do for a pin. */
export const isExact = (metres) => metres <= EXACT_M;

const isSamePoint = (a, b) => a?.lat === b?.lat && a?.lng === b?.lng;

const initialState = {
  where: Where.DEVICE,
  radius: LIMITS.radiusKm,
  spot: null,
  fix: null,
  fixState: Fix.ROUGH,
  askedOrigin: null,
  lastFeedOrigin: null,
  locating: true,
  recentSearches: [],
};

export const browsingSlice = createSlice({
  name: 'browsing',
  initialState,
  reducers: {
    areaChosen: (state, { payload }) => ({ ...state, ...payload }),
    fixArrived(state, { payload: { point, metres } }) {
      const metresFromKept = () => 1000 * distanceKm(state.fix, point);
      if (!state.fix || metresFromKept() > SAME_PLACE_M) state.fix = point;
      state.fixState = isExact(metres + metresFromKept())
        ? Fix.EXACT
        : Fix.ROUGH;
      state.locating = false;
    },
    fixDelayed(state) {
      state.fixState = Fix.DELAYED;
      state.locating = false;
    },
    fixFailed(state, { payload: { refused } }) {
      state.fix = null;
      state.fixState = refused ? Fix.REFUSED : Fix.FAILED;
      state.locating = false;
    },
    searchMade(state, { payload: text }) {
      const others = state.recentSearches.filter(
        (earlier) => earlier.toLowerCase() !== text.toLowerCase(),
      );
      state.recentSearches = [text, ...others].slice(0, RECENT_SEARCHES);
    },
    searchesCleared(state) {
      state.recentSearches = [];
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(itemCalls.endpoints.feed.matchPending, (state, { meta }) => {
        const { lat, lng } = meta.arg.originalArgs;
        if (!isSamePoint(state.askedOrigin, { lat, lng }))
          state.askedOrigin = { lat, lng };
      })
      .addMatcher(
        itemCalls.endpoints.feed.matchFulfilled,
        (state, { meta }) => {
          const { lat, lng } = meta.arg.originalArgs;
          // A slow answer about an earlier place can come last.
          const isLatest = isSamePoint(state.askedOrigin, { lat, lng });
          if (isLatest && !isSamePoint(state.lastFeedOrigin, { lat, lng }))
            state.lastFeedOrigin = { lat, lng };
        },
      )
      .addMatcher(endsSignIn, () => initialState),
});

export const {
  areaChosen,
  fixArrived,
  fixDelayed,
  fixFailed,
  searchMade,
  searchesCleared,
} = browsingSlice.actions;

export const selectFix = (state) => state.browsing.fix;
export const selectFixIsExact = (state) =>
  state.browsing.fixState === Fix.EXACT;

export const selectHome = createSelector(
  [
    (state) => selectUser(state)?.homeLat,
    (state) => selectUser(state)?.homeLng,
  ],
  (lat, lng) => (lat == null ? null : { lat, lng }),
);

function nextBest({ fix, fixState, lastFeedOrigin }, home, online) {
  const known = [Where.HOME, Where.DEVICE];
  if ([home, fix].some((point) => isSamePoint(point, lastFeedOrigin)))
    return known;
  // Offline, the place of the last feed is the one sure to have cards.
  if (!online) return [Where.LAST, ...known];
  return fixState === Fix.REFUSED ? known : [...known, Where.LAST];
}

/** The place that lists are measured from: the chosen one if it is known, else the next best. */
export const selectArea = createSelector(
  [(state) => state.browsing, selectHome, (state) => state.connection.online],
  (browsing, home, online) => {
    const points = {
      [Where.DEVICE]: browsing.fix,
      [Where.HOME]: home,
      [Where.SPOT]: browsing.spot,
      [Where.LAST]: browsing.lastFeedOrigin,
    };
    const where = [browsing.where, ...nextBest(browsing, home, online)].find(
      (candidate) => points[candidate],
    );
    const unconfirmed =
      where === Where.DEVICE && browsing.fixState === Fix.DELAYED;
    return {
      where: unconfirmed ? Where.LAST : where,
      origin: points[where],
      radius: browsing.radius,
      locating: browsing.locating,
    };
  },
);
