/* In a browser the waiting link is the address itself, which the signed-out screens leave alone. */

export const forgetLink = () => window.history.replaceState(null, '', '/');

export const getInitialURL = () => window.location.href;
