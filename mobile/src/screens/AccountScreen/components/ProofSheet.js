import { CODE_FIELDS, SIGN_IN_FIELDS } from '@nearlend/rules/account-fields';
import { useState } from 'react';
import { ownAccountCalls } from '../../../api/own-account';
import { CodeField, PasswordField } from '../../../components/form/SignInForm';
import { Button } from '../../../components/ui/Button';
import { Sheet } from '../../../components/ui/Sheet';
import { Stack } from '../../../components/ui/Stack';
import { Problem } from '../../../components/ui/Text';
import { useCheckedForm } from '../../../hooks/useCheckedForm';
import { codeHint } from '../../../utils/code-hint';
import { contactsOf } from '../../../utils/contact';

/** A change that takes the present password or a code. `children(form)` are the fields of its own `checks`. */
export function ProofSheet({
  account,
  title,
  label,
  danger,
  checks = {},
  onSend,
  onClose,
  children,
}) {
  const [byCode, setByCode] = useState(!account.hasPassword);
  const [sendCode, { data: sent, error }] =
    ownAccountCalls.useSendProofCodeMutation();
  const proof = byCode ? CODE_FIELDS : { password: SIGN_IN_FIELDS.password };
  const form = useCheckedForm(
    { ...checks, ...proof },
    { email: '', newPassword: '', password: '', code: '' },
  );
  const submit = form.submit(async (fields) => {
    await onSend(fields);
    onClose();
  });

  return (
    <Sheet title={title} onClose={onClose}>
      {children(form)}
      {byCode ? (
        <CodeField
          form={form}
          autoFocus={false}
          hint={
            sent
              ? codeHint(
                  sent.destination,
                  `We sent it to ${contactsOf(account).at(-1)}.`,
                )
              : 'It shows that this is you.'
          }
          onSubmitEditing={submit}
        />
      ) : (
        <PasswordField
          form={form}
          label="Current password"
          onSubmitEditing={submit}
        />
      )}
      <Problem centre>
        {form.failure?.message ?? (byCode && error?.message)}
      </Problem>
      <Stack>
        {byCode && (
          <Button
            label={sent ? 'Get another code' : 'Send me a code'}
            kind="soft"
            writes
            onPress={() => sendCode()}
          />
        )}
        <Button
          label={label}
          kind={danger ? 'danger' : 'main'}
          large
          writes
          onPress={submit}
        />
        {account.hasPassword && (
          <Button
            label={byCode ? 'Use my password' : 'Use a code instead'}
            kind="link"
            onPress={() => setByCode(!byCode)}
          />
        )}
      </Stack>
    </Sheet>
  );
}
