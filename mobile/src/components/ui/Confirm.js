import { createContext, useCallback, useContext, useState } from 'react';
import { Row } from '../layout/Stack';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

const ConfirmContext = createContext(null);

/** Gives `confirm({ title, body, yes, no, danger })`, which resolves to the answer. */
export const useConfirm = () => useContext(ConfirmContext);

export function ConfirmProvider({ children }) {
  const [asked, setAsked] = useState(null);
  const confirm = useCallback(
    (question) => new Promise((resolve) => setAsked({ ...question, resolve })),
    [],
  );
  const answer = (yes) => () => {
    setAsked(null);
    asked.resolve(yes);
  };

  return (
    <ConfirmContext.Provider value={confirm}>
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
