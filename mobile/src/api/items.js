import { LIMITS } from '@nearlend/rules/limits';
import { api, KEPT, pagedList } from '.';

const providesTags = ['Cards'];
const itemTag = (result, error, id) => [{ type: 'Item', id }];

const nearby = (params) => ({ url: '/items', params });

const LOOSENINGS = {
  maxPrice: { maxPrice: undefined },
  dates: { start: undefined, end: undefined },
  priceUnit: { priceUnit: undefined },
  category: { category: undefined },
  radius: { radius: LIMITS.radiusMaxKm },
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

export const itemCalls = api.injectEndpoints({
  endpoints: (build) => ({
    feed: pagedList(build, nearby, { providesTags, ...KEPT }),
    search: pagedList(build, nearby, { providesTags }),
    loosenings: build.query({ queryFn: findLoosenings }),
    priceGuide: build.query({
      query: (params) => ({ url: '/price-guide', params }),
    }),
    item: build.query({
      query: (id) => ({ url: `/items/${encodeURIComponent(id)}` }),
      providesTags: itemTag,
      ...KEPT,
    }),
    reviews: pagedList(
      build,
      (id) => ({ url: `/items/${id}/reviews`, params: { limit: 5 } }),
      { providesTags: itemTag, ...KEPT },
    ),
    mapStart: build.query({ query: () => ({ url: '/map-start' }) }),
    lenderItems: build.query({
      query: (id) => ({ url: `/users/${id}/items`, params: { limit: 9 } }),
      providesTags,
    }),
  }),
});
