import { useEffect, useState } from 'react';
import { ConfirmContext } from '../../hooks/useConfirm';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Row } from './Stack';
import { Text } from './Text';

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
