import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
} from 'react';

export const ConfirmContext = createContext(null);

/**
 * Gives `confirm({ title, body, yes, no, danger })`, which resolves to the answer.
 * The question is withdrawn, as a no, when its asker goes or its `premise` changes.
 */
export function useConfirm(premise) {
  const setAsked = useContext(ConfirmContext);
  const asker = useId();
  useEffect(
    () => () => setAsked((asked) => (asked?.asker === asker ? null : asked)),
    [asker, premise, setAsked],
  );
  return useCallback(
    (question) =>
      new Promise((resolve) => setAsked({ ...question, asker, resolve })),
    [asker, setAsked],
  );
}
