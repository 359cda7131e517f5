import { checkFields } from '@nearlend/rules/checks';
import { REFUSALS } from '@nearlend/rules/refusals';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { newId } from '../services/ids';

/**
 * A form that runs the same checks as the server. `submit(send)` gives a handler
 * that calls `send(values, key)`, where `key` stays the same until a send succeeds.
 */
export function useCheckedForm(checks, defaultValues) {
  const [failure, setFailure] = useState(null);
  const key = useRef(null);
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

  function show(refusal) {
    const named = Object.entries(refusal.fields ?? {}).filter(
      ([name]) => name in checks,
    );
    for (const [name, message] of named) form.setError(name, { message });
    if (named.length > 0) return;
    if (refusal.code !== REFUSALS.KEY_REUSED.code) return setFailure(refusal);
    key.current = null;
    setFailure({
      message:
        'Your earlier try went through after all, without these changes.',
    });
  }

  const submit = (send) =>
    form.handleSubmit(async (values) => {
      setFailure(null);
      key.current ??= newId();
      try {
        await send(values, key.current);
        key.current = null;
      } catch (refusal) {
        show(refusal);
      }
    });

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
