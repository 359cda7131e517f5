import { distanceKm } from '@nearlend/rules/geography';
import { LIMITS } from '@nearlend/rules/limits';
import { createSelector, createSlice, isAnyOf } from '@reduxjs/toolkit';
import { sessionExpired, signedOut } from './events';
import { selectUser } from './session';

export const Where = Object.freeze({
  DEVICE: 'device',
  HOME: 'home',
  SPOT: 'spot',
});

const RECENT_SEARCHES = 8;
// A fix wanders by tens of metres, which is no reason to reload the list.
const SAME_PLACE_KM = 0.1;

const initialState = {
  where: Where.DEVICE,
  radius: LIMITS.radiusKm,
  spot: null,
  fix: null,
  locating: true,
  recentSearches: [],
};

export const browsingSlice = createSlice({
  name: 'browsing',
  initialState,
  reducers: {
    areaChosen: (state, { payload }) => ({ ...state, ...payload }),
    /** The payload is a point, or null if the device would not or could not give one. */
    fixArrived(state, { payload: point }) {
      if (!point || !state.fix || distanceKm(state.fix, point) > SAME_PLACE_KM)
        state.fix = point;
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
    builder.addMatcher(isAnyOf(signedOut, sessionExpired), () => initialState),
});

export const { areaChosen, fixArrived, searchMade, searchesCleared } =
  browsingSlice.actions;

export const selectHome = createSelector(
  [
    (state) => selectUser(state)?.homeLat,
    (state) => selectUser(state)?.homeLng,
  ],
  (lat, lng) => (lat == null ? null : { lat, lng }),
);

/** The place that lists are measured from: the chosen one if it is known, else the next best. */
export const selectArea = createSelector(
  [(state) => state.browsing, selectHome],
  (browsing, home) => {
    const points = {
      [Where.DEVICE]: browsing.fix,
      [Where.HOME]: home,
      [Where.SPOT]: browsing.spot,
    };
    const where = [browsing.where, Where.HOME, Where.DEVICE].find(
      (candidate) => points[candidate],
    );
    return {
      where,
      origin: points[where],
      radius: browsing.radius,
      locating: browsing.locating,
    };
  },
);
