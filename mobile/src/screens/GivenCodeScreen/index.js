import {
  CODE_FIELDS,
  contactIn,
  RESET_FIELDS,
} from '@nearlend/rules/account-fields';
import { useLocales } from 'expo-localization';
import { useState } from 'react';
import { accountCalls } from '../../api/accounts';
import {
  CodeField,
  EmailField,
  PasswordField,
  SignInPage,
  SubmitRow,
} from '../../components/form/SignInForm';
import { Header } from '../../components/layout/Header';
import { useCheckedForm } from '../../hooks/useCheckedForm';

/** For a code that was not asked for here, such as one from the operator. */
export function GivenCodeScreen({ navigation }) {
  const [signInByPhone] = accountCalls.useSignInByPhoneMutation();
  const [resetPassword] = accountCalls.useResetPasswordMutation();
  const [isEmail, setIsEmail] = useState(false);
  const form = useCheckedForm(
    {
      contact: contactIn(useLocales()[0].regionCode),
      ...CODE_FIELDS,
      ...(isEmail && { password: RESET_FIELDS.password }),
    },
    { contact: '', code: '', password: '' },
  );
  const submit = form.submit(({ contact, ...fields }, key) =>
    (contact.email ? resetPassword : signInByPhone)({
      ...contact,
      ...fields,
      key,
    }).unwrap(),
  );

  return (
    <SignInPage
      header={<Header title="I have a code" onBack={navigation.goBack} />}
    >
      <EmailField
        form={form}
        name="contact"
        label="Email or phone number"
        autoFocus
        onChangeText={(text) => {
          setIsEmail(text.includes('@'));
          form.setValue('contact', text, {
            shouldValidate: form.formState.isSubmitted,
          });
        }}
      />
      <CodeField form={form} autoFocus={false} onSubmitEditing={submit} />
      {isEmail && (
        <PasswordField
          form={form}
          label="New password"
          isNew
          onSubmitEditing={submit}
        />
      )}
      <SubmitRow
        form={form}
        label={isEmail ? 'Set password and sign in' : 'Sign in'}
        onPress={submit}
      />
    </SignInPage>
  );
}
