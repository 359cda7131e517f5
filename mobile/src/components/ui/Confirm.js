import { useEffect, useState } from 'react';
import { ConfirmContext } from '../../hooks/useConfirm';
import { LaterPart } from './lazily';

export function ConfirmProvider({ children }) {
  const [asked, setAsked] = useState(null);
  useEffect(() => () => asked?.resolve(false), [asked]);
  function answer(yes) {
    asked.resolve(yes);
    setAsked(null);
  }

  return (
    <ConfirmContext.Provider value={setAsked}>
      {children}
      {asked && (
        <LaterPart part="ConfirmSheet" question={asked} onAnswer={answer} />
      )}
    </ConfirmContext.Provider>
  );
}
