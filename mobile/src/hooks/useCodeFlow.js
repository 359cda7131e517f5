import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { toastShown } from '../store/toast';
import { codeHint } from '../utils/code-hint';
import { useCheckedForm } from './useCheckedForm';

/** A form in two steps: ask for a one-time code, then enter it. */
export function useCodeFlow({
  askChecks,
  enterChecks,
  defaults,
  sendCode,
  enterCode,
}) {
  const dispatch = useDispatch();
  const [sent, setSent] = useState(null);
  const [answer, setAnswer] = useState(null);
  const form = useCheckedForm(sent ? enterChecks : askChecks, defaults);

  async function ask(fields, key) {
    setAnswer(await sendCode({ ...fields, key }).unwrap());
    setSent(fields);
    // Starts the second step without the errors of a form that was already submitted.
    form.reset({ ...form.getValues(), code: '' });
  }
  const enter = (fields, key) => enterCode({ ...fields, key }).unwrap();

  return {
    form,
    sent,
    hintFor: (words) => codeHint(answer?.destination, words),
    submit: form.submit(sent ? enter : ask),
    resend: () =>
      ask(sent).then(
        () =>
          dispatch(toastShown('A new code is on its way. Use the newest one.')),
        ({ message }) => dispatch(toastShown(message)),
      ),
    startOver() {
      setSent(null);
      form.reset(form.getValues());
    },
  };
}
