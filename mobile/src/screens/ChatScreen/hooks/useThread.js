import { useCallback, useMemo, useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { useRetried } from '../../../hooks/useRetried';
import { catchUp, loadEarlier } from '../../../services/chat/threads';
import { selectUnsent } from '../../../store/outbox';
import { selectIsLoaded, selectMessages } from '../../../store/threads';

// What is on its way comes last. What has failed stays where it was written, so that it hides no later message.
const placeOf = ({ position, failure, after }) =>
  position ?? (failure ? after + 0.5 : Number.MAX_SAFE_INTEGER);

/** One chat's `rows`, newest first: what the server has stored, and what is in the outbox. */
export function useThread(chatId) {
  const dispatch = useDispatch();
  const messages = useSelector((state) => selectMessages(state, chatId));
  const unsent = useSelector(
    (state) => selectUnsent(state, chatId),
    shallowEqual,
  );
  const isLoaded = useSelector((state) => selectIsLoaded(state, chatId));
  const rows = useMemo(
    () =>
      [...messages, ...unsent]
        .sort((a, b) => placeOf(a) - placeOf(b))
        .reverse(),
    [messages, unsent],
  );

  const latest = useRetried(
    useCallback(() => dispatch(catchUp(chatId)), [chatId, dispatch]),
  );

  const oldest = messages.at(-1)?.position;
  const [before, setBefore] = useState(null);
  const earlier = useRetried(
    useCallback(
      () => before > 1 && dispatch(loadEarlier(chatId, before)),
      [before, chatId, dispatch],
    ),
  );

  return {
    rows,
    messages,
    isLoaded,
    latest,
    earlier: { ...earlier, exist: oldest > 1, load: () => setBefore(oldest) },
  };
}
