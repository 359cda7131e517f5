import { useState } from 'react';
import { useCheckedForm } from './useCheckedForm';

/** A form in two steps: ask for a one-time code, then enter it. */
export function useCodeFlow({
  askChecks,
  enterChecks,
  defaults,
  sendCode,
  enterCode,
}) {
  const [sent, setSent] = useState(null);
  const form = useCheckedForm(sent ? enterChecks : askChecks, defaults);

  async function ask(fields) {
    await sendCode(fields).unwrap();
    setSent(fields);
    // Starts the second step without the errors of a form that was already submitted.
    form.reset({ ...form.getValues(), code: '' });
  }

  return {
    form,
    sent,
    submit: form.submit(sent ? (fields) => enterCode(fields).unwrap() : ask),
    startOver() {
      form.clearFailure();
      setSent(null);
    },
  };
}
