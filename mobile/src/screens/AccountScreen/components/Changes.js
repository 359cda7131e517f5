import {
  NEW_EMAIL_FIELDS,
  NEW_PASSWORD_FIELDS,
} from '@nearlend/rules/account-fields';
import { useDispatch, useStore } from 'react-redux';
import { ownAccountCalls } from '../../../api/own-account';
import { EmailField, PasswordField } from '../../../components/form/SignInForm';
import { Text } from '../../../components/ui/Text';
import { signOut } from '../../../services/session/sign-out';
import { selectUser } from '../../../store/session';
import { toastShown } from '../../../store/toast';
import { ProofSheet } from './ProofSheet';

/** Gives an `onSend` that says `done` once the mutation has gone through. */
function useChange([send], done) {
  const dispatch = useDispatch();
  return async (fields) => {
    await send(fields).unwrap();
    dispatch(toastShown(done));
  };
}

export const EmailSheet = (sheet) => (
  <ProofSheet
    {...sheet}
    label="Save address"
    checks={NEW_EMAIL_FIELDS}
    onSend={useChange(
      ownAccountCalls.useChangeEmailMutation(),
      'Your address is saved.',
    )}
  >
    {(form) => <EmailField form={form} label="New email" autoFocus />}
  </ProofSheet>
);

export const PasswordSheet = (sheet) => (
  <ProofSheet
    {...sheet}
    label="Save password"
    checks={NEW_PASSWORD_FIELDS}
    onSend={useChange(
      ownAccountCalls.useChangePasswordMutation(),
      'Your password is saved, and other devices are signed out.',
    )}
  >
    {(form) => (
      <PasswordField
        form={form}
        name="newPassword"
        label="New password"
        isNew
        autoFocus
      />
    )}
  </ProofSheet>
);

export function DeletionSheet(sheet) {
  const dispatch = useDispatch();
  const store = useStore();
  const [deleteAccount] = ownAccountCalls.useDeleteAccountMutation();

  async function send(proof) {
    const { error } = await deleteAccount(proof);
    // The sign-in ends with the account, which can overtake the answer or stand in for a lost one.
    if (error && selectUser(store.getState())) throw error;
    await dispatch(signOut());
    dispatch(
      toastShown(
        error
          ? 'You are signed out. If you cannot sign in again, your account is deleted.'
          : 'Your account is deleted.',
      ),
    );
  }
  return (
    <ProofSheet {...sheet} label="Delete for good" danger onSend={send}>
      {() => (
        <Text quiet>
          This removes your name, contact, home area, items, photos, messages
          and saved things, and cannot be undone. People whom you rented with
          keep their bookings, with “Former member”.
        </Text>
      )}
    </ProofSheet>
  );
}
