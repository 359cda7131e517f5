import { SIGN_IN_FIELDS, SIGN_UP_FIELDS } from '@nearlend/rules/account-fields';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import icon from '../../../assets/icon.png';
import { accountCalls } from '../../api/accounts';
import {
  EmailField,
  PasswordField,
  SignInPage,
  SubmitRow,
} from '../../components/form/SignInForm';
import { TownLinks } from '../../components/profile/TownLinks';
import { Button } from '../../components/ui/Button';
import { Stack } from '../../components/ui/Stack';
import { Tag } from '../../components/ui/Tag';
import { Heading, Problem, Text } from '../../components/ui/Text';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { selectInstallation } from '../../store/device';
import { useStyles } from './WelcomeScreen.styles';

export function WelcomeScreen({ navigation }) {
  const styles = useStyles();
  const expired = useSelector((state) => state.session.expired);
  const { demo, sampleSignIns = [] } = useSelector(selectInstallation) ?? {};
  const [isNew, setIsNew] = useState(false);
  const [signIn] = accountCalls.useSignInMutation();
  const [createAccount] = accountCalls.useCreateAccountMutation();
  const form = useCheckedForm(isNew ? SIGN_UP_FIELDS : SIGN_IN_FIELDS, {
    email: '',
    password: '',
  });
  const submit = form.submit((fields, key) =>
    (isNew ? createAccount : signIn)({ ...fields, key }).unwrap(),
  );

  function switchMode() {
    form.clearErrors();
    form.clearFailure();
    setIsNew(!isNew);
  }

  return (
    <SignInPage>
      <Stack align="center" style={styles.brand}>
        <Image source={icon} accessibilityLabel="" style={styles.icon} />
        <Heading level={1} type="title">
          Nearlend
        </Heading>
        <Text quiet centre>
          Rent it from a neighbour, for an hour or a month.
        </Text>
        {demo && <Tag label="Demo with sample data" tone="warning" />}
      </Stack>
      {sampleSignIns.length > 0 && (
        <Stack>
          {sampleSignIns.map(({ name, email, password }) => (
            <Button
              key={name}
              label={`Try as the ${name}`}
              kind="soft"
              writes
              onPress={() => {
                form.reset({ email, password });
                setIsNew(false);
                return form.submit((fields) => signIn(fields).unwrap())();
              }}
            />
          ))}
        </Stack>
      )}
      <Problem tone="warning" centre>
        {expired && 'Your sign-in has ended. Sign in again to go on.'}
      </Problem>
      <EmailField
        form={form}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        form={form}
        isNew={isNew}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <SubmitRow
        form={form}
        label={isNew ? 'Create account' : 'Sign in'}
        onPress={submit}
      />
      <Button
        label="Use a phone code"
        icon="phone-portrait-outline"
        kind="plain"
        large
        onPress={() => navigation.navigate('PhoneSignIn')}
      />
      <Stack gap={0}>
        <Button
          label={
            isNew ? 'Have an account? Sign in' : 'New here? Create an account'
          }
          kind="link"
          onPress={switchMode}
        />
        {!isNew && (
          <Button
            label="Forgot your password?"
            kind="link"
            onPress={() =>
              navigation.navigate('PasswordReset', {
                email: form.getValues('email'),
              })
            }
          />
        )}
        <Button
          label="I have a code"
          kind="link"
          onPress={() => navigation.navigate('GivenCode')}
        />
        <TownLinks>
          <Button
            label="How it works"
            kind="link"
            onPress={() => navigation.navigate('VisitorGuide')}
          />
        </TownLinks>
      </Stack>
    </SignInPage>
  );
}
