import { LIMITS } from '@nearlend/rules/limits';
import { SearchOrder } from '@nearlend/rules/search';
import pLimit from 'p-limit';
import { api, BOOKED_CARDS, pagedList } from '.';

// Each row of a batch asks for itself.
const suggestInTurn = pLimit(4);

const nearby = (params) => ({ url: '/items', params });

const LOOSENINGS = {
  maxPrice: { maxPrice: undefined },
  dates: { start: undefined, end: undefined },
  priceUnit: { priceUnit: undefined },
  category: { category: undefined },
  radius: { radius: LIMITS.radiusMaxKm },
  sort: { sort: SearchOrder.BEST },
  q: { q: undefined },
};

/** Which single changes would turn an empty search into one with results. */
async function findLoosenings(search, _api, _options, send) {
  const tryOne = async ([name, change]) => {
    const changes = Object.entries(change).some(
      ([field, value]) => search[field] !== value,
    );
    const found =
      changes &&
      (await send(nearby({ ...search, ...change, limit: 1 }))).data?.items
        .length > 0;
    return found ? [name] : [];
  };
  return {
    data: (await Promise.all(Object.entries(LOOSENINGS).map(tryOne))).flat(),
  };
}

export const searchCalls = api.injectEndpoints({
  endpoints: (build) => ({
    search: pagedList(build, nearby, {
      providesTags: (pages, error, { start }) => [
        start ? BOOKED_CARDS : 'Cards',
      ],
    }),
    matchCount: build.query({
      query: (params) => ({ url: '/match-count', params }),
      providesTags: ['Cards'],
    }),
    mapPins: build.query({
      query: (params) => ({ url: '/map', params }),
      providesTags: ['Cards'],
    }),
    similarItems: build.query({
      query: ({ id, ...params }) => ({
        url: `/items/${encodeURIComponent(id)}/similar`,
        params,
      }),
      providesTags: ['Cards'],
    }),
    loosenings: build.query({ queryFn: findLoosenings }),
    searchSuggestions: build.query({
      query: (params) => ({ url: '/search-suggestions', params }),
      providesTags: ['Cards'],
    }),
    categorySuggestion: build.query({
      queryFn: (title, _api, _options, send) =>
        suggestInTurn(send, { url: '/category-suggestion', params: { title } }),
    }),
    priceGuide: build.query({
      query: (params) => ({ url: '/price-guide', params }),
    }),
  }),
});
