import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { itemCalls } from '../api/items';
import {
  isExact,
  selectFix,
  selectFixIsExact,
  selectHome,
} from '../store/browsing';
import { NO_POSITION, useLocate } from './useLocate';

const NOT_PLACED = 'Move the map to the place, or use your position.';
const POOR_FIX =
  'Your position is only approximate. Move the map to the exact place, or allow precise location for Nearlend.';

/** The map goes to `focus`. That puts the pin there only if it is `trusted`. */
function jumpTo(place, trusted) {
  const focus = place && { lat: place.lat, lng: place.lng };
  return { focus, trusted, point: trusted ? focus : null };
}

/** Where this installation's items are, for a map with nowhere better to open. */
function useMapStart(needed) {
  const { data } = itemCalls.useMapStartQuery(undefined, { skip: !needed });
  return useMemo(
    () => (data?.lat == null ? null : { ...data, wide: true }),
    [data],
  );
}

/** The state of a pin picker. There is a `point` only once it is a place that the member gave. */
export function usePinChoice({ start, rough }) {
  const locate = useLocate({ forPin: !rough });
  const home = useSelector(selectHome);
  const fix = useSelector(selectFix);
  const fixIsExact = useSelector(selectFixIsExact);
  const given = start ?? home;
  const [choice, setChoice] = useState(() =>
    jumpTo(given ?? fix, Boolean(given || rough || fixIsExact)),
  );
  const [problem, setProblem] = useState(null);

  const lost = !choice.focus && !choice.point;
  const mapStart = useMapStart(lost);
  if (lost && mapStart)
    setChoice({ focus: mapStart, trusted: false, point: null });

  function goTo(place, trusted = true) {
    setChoice(jumpTo(place, trusted));
    setProblem(trusted ? null : POOR_FIX);
  }

  return {
    focus: choice.focus,
    point: choice.point,
    problem,
    goTo,
    async goToDevice() {
      const here = await locate();
      if (here) goTo(here.point, rough || isExact(here.metres));
      else setProblem(NO_POSITION);
    },
    onMove(centre, { panned }) {
      setChoice((now) =>
        panned || now.point ? { ...now, point: centre } : now,
      );
      if (panned) setProblem(null);
    },
    undoMoves: () => setChoice(({ focus, trusted }) => jumpTo(focus, trusted)),
    refuse: () => setProblem(problem === POOR_FIX ? POOR_FIX : NOT_PLACED),
  };
}
