import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useState,
} from 'react';
import { Row } from '../layout/Stack';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

const ConfirmContext = createContext(null);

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

export function ConfirmProvider({ children }) {
  const [asked, setAsked] = useState(null);
  useEffect(() => () => asked?.resolve(false), [asked]);
  const answer = (yes) => () => {
    asked.resolve(yes);
    setAsked(null);
  };

  return (
    <ConfirmContext.Provider value={setAsked}>
      {children}
      {asked && (
        <Sheet title={asked.title} onClose={answer(false)}>
          <Text quiet>{asked.body}</Text>
          <Row gap={12}>
            <Button
              label={asked.no ?? 'Not now'}
              kind="plain"
              large
              grow
              onPress={answer(false)}
            />
            <Button
              label={asked.yes}
              kind={asked.danger ? 'danger' : 'main'}
              large
              grow
              onPress={answer(true)}
            />
          </Row>
        </Sheet>
      )}
    </ConfirmContext.Provider>
  );
}
