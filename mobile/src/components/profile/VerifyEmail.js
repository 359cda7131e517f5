import { CODE_FIELDS } from '@nearlend/rules/account-fields';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { ownAccountCalls } from '../../api/own-account';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useInstallation } from '../../hooks/useInstallation';
import { toastShown } from '../../store/toast';
import { codeHint } from '../../utils/code-hint';
import { CodeField } from '../form/SignInForm';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Card } from '../ui/Stack';
import { Problem, Text } from '../ui/Text';

function CodeSheet({ email, destination, onResend, onClose }) {
  const dispatch = useDispatch();
  const [verify] = ownAccountCalls.useVerifyEmailMutation();
  const form = useCheckedForm(CODE_FIELDS, { code: '' });
  const submit = form.submit(async (fields) => {
    await verify(fields).unwrap();
    dispatch(toastShown('Your address is verified.'));
    onClose();
  });
  return (
    <Sheet title="Verify your email" onClose={onClose}>
      <CodeField
        form={form}
        hint={codeHint(destination, `We sent it to ${email}.`)}
        onSubmitEditing={submit}
      />
      <Problem centre>{form.failure?.message}</Problem>
      <Button label="Verify" writes onPress={submit} />
      <Button label="Get another code" kind="link" writes onPress={onResend} />
    </Sheet>
  );
}

/** Shows while the server can send email, and the member's address is not verified. */
export function VerifyEmail({ style }) {
  const dispatch = useDispatch();
  const skip = !useInstallation().sendsEmail;
  const account = ownAccountCalls.useAccountQuery(undefined, {
    skip,
  }).currentData;
  const [sendCode] = ownAccountCalls.useSendEmailCodeMutation();
  const [sent, setSent] = useState(null);
  if (!account?.email || account.emailVerified || !account.mailsNotices)
    return null;

  async function ask() {
    const { data, error } = await sendCode();
    if (error) dispatch(toastShown(error.message));
    else setSent(data);
  }
  return (
    <Card style={style}>
      <Text type="small">
        Verify your address, and we will email you when a request or an answer
        is waiting.
      </Text>
      <Button label="Verify your email" kind="soft" writes onPress={ask} />
      {sent && (
        <CodeSheet
          {...sent}
          email={account.email}
          onResend={ask}
          onClose={() => setSent(null)}
        />
      )}
    </Card>
  );
}
