import { checkFields } from '@nearlend/rules/checks';
import { REFUSALS } from '@nearlend/rules/refusals';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { NO_ANSWER } from '../api/http';
import { toastShown } from '../store/toast';
import { newId } from '../utils/ids';
import { useFailure } from './useFailure';
import { useIsMounted } from './useIsMounted';

const WENT_THROUGH =
  'Your earlier try went through after all, without these changes.';

// After any other failure it is certain that nothing happened.
const UNCERTAIN = [NO_ANSWER, REFUSALS.UNAVAILABLE.code];

const isKeyReused = (failure) => failure.code === REFUSALS.KEY_REUSED.code;

/**
 * A form that runs the same checks as the server. `submit(send)` gives a handler
 * that calls `send(values, key)`, where `key` stays the same until a send succeeds.
 */
export function useCheckedForm(checks, defaultValues) {
  // `useForm` changes one object in place, which the React Compiler would take for no change.
  'use no memo';
  const dispatch = useDispatch();
  const isMounted = useIsMounted();
  const [failure, setFailure] = useFailure();
  const tries = useRef(null);
  const submitting = useRef(false);
  const form = useForm({
    defaultValues,
    resolver(input) {
      const { values, errors } = checkFields(checks, input);
      if (!errors) return { values, errors: {} };
      return {
        values: {},
        errors: Object.fromEntries(
          Object.entries(errors).map(([name, message]) => [name, { message }]),
        ),
      };
    },
  });

  const { watch } = form;
  useEffect(
    () => watch(() => setFailure(null)).unsubscribe,
    [setFailure, watch],
  );

  function show(refusal) {
    const named = Object.entries(refusal.fields ?? {}).filter(
      ([name]) => name in checks,
    );
    for (const [name, message] of named) form.setError(name, { message });
    if (named.length > 0 && isMounted()) return;
    setFailure(isKeyReused(refusal) ? { message: WENT_THROUGH } : refusal);
  }

  async function sendOnce(send) {
    const sent = (tries.current ??= { key: newId() });
    try {
      await send(sent.key);
    } catch (refusal) {
      if (UNCERTAIN.includes(refusal.code)) sent.unanswered = send;
      if (!isKeyReused(refusal) || !sent.unanswered) throw refusal;
      // Repeating the try that took effect fetches its answer, and the form goes on from there.
      await sent.unanswered(sent.key);
      dispatch(toastShown(WENT_THROUGH));
    }
    tries.current = null;
  }

  // The lock is here as well as in the button, since the keyboard submits too.
  const submit = (send) => async () => {
    if (submitting.current) return;
    submitting.current = true;
    setFailure(null);
    await form
      .handleSubmit((values) =>
        sendOnce((key) => send(values, key)).catch(show),
      )()
      .finally(() => (submitting.current = false));
  };

  const { isDirty, isSubmitting } = form.formState;
  return {
    ...form,
    submit,
    failure,
    isDirty,
    isSubmitting,
    clearFailure: () => setFailure(null),
  };
}
