import {
  RESET_FIELDS,
  RESET_REQUEST_FIELDS,
} from '@nearlend/rules/account-fields';
import { accountCalls } from '../../api/accounts';
import {
  CodeButtons,
  CodeField,
  EmailField,
  PasswordField,
  SignInPage,
} from '../../components/form/SignInForm';
import { Header } from '../../components/layout/Header';
import { useCodeFlow } from '../../hooks/useCodeFlow';

export function PasswordResetScreen({ navigation, route }) {
  const flow = useCodeFlow({
    askChecks: RESET_REQUEST_FIELDS,
    enterChecks: RESET_FIELDS,
    defaults: { email: route.params.email, code: '', password: '' },
    sendCode: accountCalls.useSendResetCodeMutation()[0],
    enterCode: accountCalls.useResetPasswordMutation()[0],
  });
  const { form, sent, submit } = flow;

  return (
    <SignInPage
      header={<Header title="Reset password" onBack={navigation.goBack} />}
    >
      <EmailField
        form={form}
        readOnly={Boolean(sent)}
        onSubmitEditing={submit}
      />
      {sent && (
        <CodeField
          form={form}
          hint={flow.hintFor(
            'If that address has an account, we sent it a code.',
          )}
        />
      )}
      {sent && (
        <PasswordField
          form={form}
          label="New password"
          isNew
          onSubmitEditing={submit}
        />
      )}
      <CodeButtons
        flow={flow}
        enterLabel="Set password and sign in"
        changeLabel="Use another address"
      />
    </SignInPage>
  );
}
