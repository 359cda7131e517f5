import { AxiosError } from 'axios';
import { http } from '../../src/api/http';

/** Answers axios from `routes`, keyed like "GET /me" or "GET /items/*". Gives the list of calls made. */
export function serve(routes) {
  const calls = [];
  http.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    calls.push({ route, ...config });
    const answer = routes[route] ??
      routes[route.replace(/[^/]+$/, '*')] ?? { items: [], nextCursor: null };
    const data = typeof answer === 'function' ? await answer(config) : answer;
    if (data.code)
      throw new AxiosError(data.message, undefined, config, {}, { data });
    return { status: 200, data };
  };
  return calls;
}

export const USER = {
  id: 'user',
  displayName: 'Sample lender',
  homeLat: 51.5,
  homeLng: -0.1,
  payoutsEnabled: true,
  ratingCount: 0,
  ratingAvg: null,
  photoUrl: null,
  createdAt: '2027-01-01',
};

export const SESSION = {
  sessionToken: 'first',
  refreshToken: 'refresh',
  user: USER,
};

export const activeRental = (id) => ({
  id,
  chatId: id,
  title: 'Sample kayak',
  status: 'active',
  party: 'lender',
  borrower: { displayName: 'Sample borrower' },
  start: '2020-01-01T00:00:00Z',
  end: '2999-01-01T00:00:00Z',
  claims: [],
});
