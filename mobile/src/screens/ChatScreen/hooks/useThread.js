import { useCallback, useMemo, useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { useRetried } from '../../../hooks/useRetried';
import { catchUp, loadEarlier } from '../../../services/chat/threads';
import { selectUnsent } from '../../../store/outbox';
import { selectIsLoaded, selectMessages } from '../../../store/threads';

/** One chat's `rows`, newest first: what is in the outbox, then what the server has stored. */
export function useThread(chatId) {
  const dispatch = useDispatch();
  const messages = useSelector((state) => selectMessages(state, chatId));
  const unsent = useSelector(
    (state) => selectUnsent(state, chatId),
    shallowEqual,
  );
  const isLoaded = useSelector((state) => selectIsLoaded(state, chatId));
  const rows = useMemo(
    () => [...[...unsent].reverse(), ...messages],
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
