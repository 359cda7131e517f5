import {
  formatPhone,
  PHONE_SIGN_IN_FIELDS,
  phoneIn,
} from '@nearlend/rules/account-fields';
import { useLocales } from 'expo-localization';
import { useWatch } from 'react-hook-form';
import { accountCalls } from '../../api/accounts';
import {
  CodeButtons,
  CodeField,
  SignInPage,
} from '../../components/form/SignInForm';
import { FormText } from '../../components/form/TextField';
import { Header } from '../../components/layout/Header';
import { useCodeFlow } from '../../hooks/useCodeFlow';

export function PhoneSignInScreen({ navigation }) {
  const phone = phoneIn(useLocales()[0].regionCode);
  const flow = useCodeFlow({
    askChecks: { phone },
    enterChecks: { ...PHONE_SIGN_IN_FIELDS, phone },
    defaults: { phone: '', code: '' },
    sendCode: accountCalls.useSendPhoneCodeMutation()[0],
    enterCode: accountCalls.useSignInByPhoneMutation()[0],
  });
  const { form, sent, submit } = flow;
  const typed = useWatch({ control: form.control, name: 'phone' });
  const { value: number } = phone(typed);
  const destination = number
    ? `The code goes to ${formatPhone(number)}.`
    : 'For another country, start with its code.';

  return (
    <SignInPage
      header={<Header title="Use a phone code" onBack={navigation.goBack} />}
    >
      <FormText
        form={form}
        name="phone"
        label="Phone number"
        hint={!sent && `${destination} A new number gets a new account.`}
        inputMode="tel"
        autoComplete="tel"
        autoFocus
        readOnly={Boolean(sent)}
        onSubmitEditing={submit}
      />
      {sent && (
        <CodeField
          form={form}
          hint={flow.hintFor(`We sent it to ${formatPhone(sent.phone)}.`)}
          onSubmitEditing={submit}
        />
      )}
      <CodeButtons
        flow={flow}
        enterLabel="Sign in"
        changeLabel="Use another number"
      />
    </SignInPage>
  );
}
