import { LIMITS } from '@nearlend/rules/limits';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { NO_ANSWER } from '../../api/http';
import { useLatest } from '../../hooks/useLatest';
import { useOnline } from '../../hooks/useOnline';
import { column, stylesHook } from '../../theme';
import { Screen } from '../layout/Screen';
import { Scroll } from '../layout/Scroll';
import { Button, IconButton } from '../ui/Button';
import { Stack } from '../ui/Stack';
import { Problem } from '../ui/Text';
import { FormText } from './TextField';

/* The parts that the signed-out screens share. */

export function SignInPage({ header, children }) {
  const styles = useStyles();
  return (
    <Screen header={header}>
      <Scroll
        gap={16}
        padding={24}
        style={[styles.page, !header && styles.centred]}
      >
        {children}
      </Scroll>
    </Screen>
  );
}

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
  const styles = useStyles();
  const [shown, setShown] = useState(false);
  return (
    <FormText
      name="password"
      label="Password"
      hint={isNew && `At least ${LIMITS.passwordMin} characters.`}
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      suffix={
        <IconButton
          name={shown ? 'Hide password' : 'Show password'}
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          style={styles.eye}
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

/** A try that the connection cut short is finished on reconnect, unless the form has been changed or left. */
export function SubmitRow({ form, label, onPress }) {
  const online = useOnline();
  const unanswered = form.failure?.code === NO_ANSWER;
  const finish = useLatest(useIsFocused() && unanswered ? onPress : null);
  useEffect(() => {
    if (online) finish.current?.();
  }, [finish, online]);

  return (
    <>
      <Problem centre>{form.failure?.message}</Problem>
      <Button
        label={unanswered ? 'Try again' : label}
        writes
        busy={form.isSubmitting}
        onPress={onPress}
      />
    </>
  );
}

/** Asks for a code, or sends it and offers help if it has not come. `flow` is from `useCodeFlow`. */
export const CodeButtons = ({ flow, enterLabel, changeLabel }) => (
  <>
    <SubmitRow
      form={flow.form}
      label={flow.sent ? enterLabel : 'Send code'}
      onPress={flow.submit}
    />
    {flow.sent && (
      <Stack gap={0}>
        <Button
          label="Get another code"
          kind="link"
          writes
          onPress={flow.resend}
        />
        <Button label={changeLabel} kind="link" onPress={flow.startOver} />
      </Stack>
    )}
  </>
);

const useStyles = stylesHook(() => ({
  page: column(440),
  centred: { justifyContent: 'center' },
  eye: { marginRight: -8 },
}));
