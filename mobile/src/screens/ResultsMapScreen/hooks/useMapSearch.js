import { sidesOf } from '@nearlend/rules/geography';
import { LIMITS } from '@nearlend/rules/limits';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { searchCalls } from '../../../api/search';
import { queryOf } from '../../../services/search-filters';

const CLOSEST_KM = 0.6;
const CLUSTER_ZOOM = 3;

const canSearch = (bounds) =>
  Math.max(...Object.values(sidesOf(bounds))) <= LIMITS.mapSideKm;

/** The map opens on the nearest page of matches, and searches wherever it is sent. Moved by hand, it waits to be asked. */
export function useMapSearch(filters, area) {
  const [focus, setFocus] = useState(null);
  const [view, setView] = useState(null);
  const [searched, setSearched] = useState(null);

  const nearest = searchCalls.useSearchInfiniteQuery(
    area.origin && !focus ? queryOf(filters, area) : skipToken,
  );
  const cards = nearest.currentData?.pages[0].items;
  if (!focus && (cards || nearest.isError))
    setFocus({
      ...area.origin,
      km: Math.max(
        CLOSEST_KM,
        1.15 * (cards?.at(-1)?.distanceKm ?? area.radius),
      ),
    });

  return {
    focus,
    query: searchCalls.useMapPinsQuery(
      searched ? { ...searched, ...queryOf(filters) } : skipToken,
    ),
    hasMoved: view !== searched,
    isTooWide: Boolean(view) && !canSearch(view),
    searchHere: () => setSearched(view),
    onView(bounds, { byHand }) {
      setView(bounds);
      if (!byHand && canSearch(bounds)) setSearched(bounds);
    },
    zoomTo({ lat, lng }) {
      const { width, height } = sidesOf(view);
      setFocus({ lat, lng, km: Math.min(width, height) / 2 / CLUSTER_ZOOM });
    },
  };
}
