import { createAction, isAnyOf } from '@reduxjs/toolkit';

export const RECONNECT_TO_CONTINUE = 'Reconnect to continue';

/** A call got no answer, so it is time to check whether the server is there. */
export const connectionDoubted = createAction('connection/doubted');

/** That check found the server. */
export const serverAnswered = createAction('connection/answered');

/** What became of a write could not be learnt, so whatever is on the screen may be out of date. */
export const writeLeftInDoubt = createAction('connection/writeInDoubt');

/** The server no longer accepts the sign-in. Drafts stay for when that account returns. */
export const sessionExpired = createAction('session/expired');

/** The member chose to leave. Nothing of theirs stays on the device. */
export const signedOut = createAction('session/signedOut');

export const endsSignIn = isAnyOf(signedOut, sessionExpired);
