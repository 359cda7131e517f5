import { createContext, useContext, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useCheckedForm } from '../../../hooks/useCheckedForm';

/** `[texts, setTexts]`: what the agent has typed and not sent, by case and field. */
export const Drafts = createContext(null);

/** A form whose text field `name` keeps its text while the agent looks at another case. */
export function useDraftForm(caseId, checks, name) {
  const [texts, setTexts] = useContext(Drafts);
  const slot = `${caseId} ${name}`;
  const form = useCheckedForm(checks, { [name]: texts[slot] ?? '' });
  const text = useWatch({ control: form.control, name });
  useEffect(
    () => setTexts((kept) => ({ ...kept, [slot]: text })),
    [setTexts, slot, text],
  );
  return { ...form, text, clear: () => form.reset({ [name]: '' }) };
}
