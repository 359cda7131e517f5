import { distanceKm } from '@nearlend/rules/geography';
import { LIMITS } from '@nearlend/rules/limits';
import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { selectHome } from '../../store/browsing';
import { selectUser } from '../../store/session';

// The first release did not note the home, so only distance tells of a move.
const hasMovedSince = (last, home) =>
  last.home === undefined
    ? home && distanceKm(last, home) > LIMITS.radiusKm
    : !shallowEqual(last.home, home);

/** The pin of the member's last listing, unless they have moved home since. */
export const selectLastPin = createSelector(
  [(state) => state.drafts.lastPins[selectUser(state)?.id], selectHome],
  (last, home) =>
    last && !hasMovedSince(last, home)
      ? { lat: last.lat, lng: last.lng }
      : null,
);

/** What a new listing starts with, of the member's last. */
export const selectRemembered = createSelector(
  [(state) => state.drafts.lastMeetups[selectUser(state)?.id]],
  (meetupPref) => (meetupPref ? { meetupPref } : undefined),
);

export const selectDefaultPin = (state) =>
  selectLastPin(state) ?? selectHome(state);
