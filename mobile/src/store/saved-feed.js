import { distanceKm } from '@nearlend/rules/geography';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { itemCalls } from '../api/items';
import { selectArea } from './browsing';
import { selectUser } from './session';

// Within this, a card's distance is as good as the public point that it is measured to.
const DISTANCES_HOLD_KM = 0.5;

const selectFeeds = (state) =>
  Object.values(state.api.queries).filter(
    ({ endpointName }) => endpointName === 'feed',
  );

/** Asks for the feed that the app starts on, so that the answer comes while the screen is being drawn. */
export const askForFirstFeed = () => (dispatch, getState) => {
  const { origin, radius } = selectArea(getState());
  if (!origin || !selectUser(getState())) return;
  const options = { subscribe: false, forceRefetch: true };
  dispatch(itemCalls.endpoints.feed.initiate({ ...origin, radius }, options));
};

/** Whether the feed has nothing to show yet, not even a failure or that it has no place. */
export function selectFeedIsAwaited(state) {
  const { origin, locating } = selectArea(state);
  const hasEnded = ({ data, status }) =>
    data || status === QueryStatus.rejected;
  return origin ? !selectFeeds(state).some(hasEnded) : locating;
}

const serves = ({ category }, wanted) =>
  !category || category === wanted.category;

/**
 * The saved feed that best stands in for the `wanted` one: of those from about
 * the nearest place, one of the same category, and then the newest.
 */
export function selectClosestFeed(state, wanted) {
  const rank = ({ originalArgs: saved }) =>
    2 * Math.round(distanceKm(saved, wanted)) +
    Number(saved.category !== wanted.category);
  return selectFeeds(state)
    .filter(({ data, originalArgs }) => data && serves(originalArgs, wanted))
    .sort(
      (a, b) =>
        rank(a) - rank(b) || b.fulfilledTimeStamp - a.fulfilledTimeStamp,
    )[0];
}

/**
 * The `cards` of a saved feed that surely belong in the `wanted` one. If they
 * were saved too far away to keep their distances, `savedKmAway` says how far.
 */
export function cardsFor(wanted, { data, originalArgs }) {
  const movedKm = distanceKm(originalArgs, wanted);
  const cards = data.pages
    .flatMap((page) => page.items)
    .filter(
      (card) =>
        serves(wanted, card) && card.distanceKm + movedKm <= wanted.radius,
    );
  return movedKm <= DISTANCES_HOLD_KM
    ? { cards }
    : {
        cards: cards.map((card) => ({ ...card, distanceKm: undefined })),
        savedKmAway: movedKm,
      };
}
