import { useState } from 'react';
import { NO_ANSWER } from '../../api/http';
import { column } from '../../theme';
import { Screen } from '../layout/Screen';
import { Scroll } from '../layout/Scroll';
import { Button, IconButton } from '../ui/Button';
import { Problem } from '../ui/Text';
import { FormText } from './TextField';

/* The parts that the signed-out screens share. */

export const SignInPage = ({ header, children }) => (
  <Screen header={header}>
    <Scroll
      gap={16}
      padding={24}
      style={[column(440), !header && { justifyContent: 'center' }]}
    >
      {children}
    </Scroll>
  </Screen>
);

export const EmailField = (props) => (
  <FormText
    name="email"
    label="Email"
    inputMode="email"
    autoComplete="email"
    autoCapitalize="none"
    autoCorrect={false}
    {...props}
  />
);

export function PasswordField({ isNew, ...props }) {
  const [shown, setShown] = useState(false);
  return (
    <FormText
      name="password"
      label="Password"
      hint={isNew && 'At least 8 characters.'}
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      suffix={
        <IconButton
          name={shown ? 'Hide password' : 'Show password'}
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          style={{ marginRight: -8 }}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

export const CodeField = (props) => (
  <FormText
    name="code"
    label="Code"
    inputMode="numeric"
    autoComplete="one-time-code"
    autoFocus
    {...props}
  />
);

export const SubmitRow = ({ form, label, onPress }) => (
  <>
    <Problem centre>{form.failure?.message}</Problem>
    <Button
      label={form.failure?.code === NO_ANSWER ? 'Try again' : label}
      writes
      busy={form.isSubmitting}
      onPress={onPress}
    />
  </>
);
