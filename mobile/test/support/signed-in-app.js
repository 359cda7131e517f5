import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import App from '../../App';
import { accountCalls } from '../../src/api/accounts';
import { signedOut } from '../../src/api/events';
import { store } from '../../src/store';
import { serve, SESSION, USER } from './fake-server';

export const CARD = {
  id: 'item',
  title: 'Sample kayak',
  category: 'water',
  price: 900,
  priceUnit: 'hour',
  cardUrl: '/media/a-card.webp',
  ratingCount: 0,
};
const ITEM = {
  ...CARD,
  status: 'active',
  ownerId: 'other',
  owner: USER,
  lat: 51.5,
  lng: -0.1,
  photos: [{ url: '/media/a.jpg' }],
  unavailablePeriods: [],
};

export const wait = (milliseconds) =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

// Effects run when an act ends, and each round of them can start another call.
export async function settle() {
  for (let round = 0; round < 6; round += 1) await wait(200);
}

export async function fire(element, ...event) {
  await act(async () => void fireEvent(element, ...event));
  await settle();
}

export const press = (label) => fire(screen.getByLabelText(label), 'press');
export const pressText = (text) => fire(screen.getByText(text), 'press');
export const sees = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
export const seesButton = (name) =>
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
export const seesNo = (text) => expect(screen.queryByText(text)).toBeNull();

/** Draws the whole app for a member who has just signed in. Gives the list of calls made. */
export async function startApp({ user, routes } = {}) {
  const member = { ...USER, ...user };
  const calls = serve({
    'GET /installation': { currency: 'USD' },
    'POST /sessions': { ...SESSION, user: member },
    'GET /me': member,
    'GET /items': { items: [{ ...CARD, distanceKm: 1.2 }], nextCursor: null },
    'GET /items/item': ITEM,
    ...routes,
  });
  store.dispatch(signedOut());
  await settle();
  await store.dispatch(accountCalls.endpoints.signIn.initiate({}));
  render(<App />);
  await settle();
  return calls;
}

export async function leaveAndReturn() {
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls
    .filter(
      ([type], at) =>
        type === 'change' && results[at].value.remove.mock.calls.length === 0,
    )
    .map(([, listener]) => listener);
  for (const state of ['background', 'active'])
    await act(async () => listeners.forEach((listener) => listener(state)));
  await settle();
}
