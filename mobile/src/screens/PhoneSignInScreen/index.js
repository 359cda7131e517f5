import {
  PHONE_FIELDS,
  PHONE_SIGN_IN_FIELDS,
} from '@nearlend/rules/account-fields';
import { accountCalls } from '../../api/accounts';
import {
  CodeField,
  SignInPage,
  SubmitRow,
} from '../../components/form/SignInForm';
import { FormText } from '../../components/form/TextField';
import { Header } from '../../components/layout/Header';
import { Button } from '../../components/ui/Button';
import { useCodeFlow } from '../../hooks/useCodeFlow';

export function PhoneSignInScreen({ navigation }) {
  const { form, sent, submit, startOver } = useCodeFlow({
    askChecks: PHONE_FIELDS,
    enterChecks: PHONE_SIGN_IN_FIELDS,
    defaults: { phone: '', code: '' },
    sendCode: accountCalls.useSendPhoneCodeMutation()[0],
    enterCode: accountCalls.useSignInByPhoneMutation()[0],
  });

  return (
    <SignInPage
      header={<Header title="Use a phone code" onBack={navigation.goBack} />}
    >
      <FormText
        form={form}
        name="phone"
        label="Phone number"
        hint="With its country code. A new number gets a new account."
        inputMode="tel"
        autoComplete="tel"
        autoFocus
        readOnly={Boolean(sent)}
        onSubmitEditing={submit}
      />
      {sent && (
        <CodeField
          form={form}
          hint={`We sent it to ${sent.phone}. It works for 10 minutes.`}
          onSubmitEditing={submit}
        />
      )}
      <SubmitRow
        form={form}
        label={sent ? 'Sign in' : 'Send code'}
        onPress={submit}
      />
      {sent && (
        <Button label="Get another code" kind="link" onPress={startOver} />
      )}
    </SignInPage>
  );
}
