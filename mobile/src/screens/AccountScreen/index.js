import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { mediaUri } from '../../api/http';
import { ownAccountCalls } from '../../api/own-account';
import { Field } from '../../components/form/Field';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import { VerifyEmail } from '../../components/profile/VerifyEmail';
import { Button } from '../../components/ui/Button';
import { InfoRow } from '../../components/ui/InfoRow';
import { Segments } from '../../components/ui/Segments';
import { Card, Stack } from '../../components/ui/Stack';
import { useConfirm } from '../../hooks/useConfirm';
import { useInstallation } from '../../hooks/useInstallation';
import { useIsCramped } from '../../hooks/useRoom';
import { saveCopy } from '../../services/data-copy';
import { toastShown } from '../../store/toast';
import { DeletionSheet, EmailSheet, PasswordSheet } from './components/Changes';

const ON_OR_OFF = [
  { value: true, label: 'On' },
  { value: false, label: 'Off' },
];

function MailChoice({ account }) {
  const dispatch = useDispatch();
  const [chooseMail] = ownAccountCalls.useChooseMailMutation();
  async function choose(mailsNotices) {
    const { error } = await chooseMail({ mailsNotices });
    if (error) dispatch(toastShown(error.message));
  }
  return (
    <Field
      label="Email me what I miss"
      hint="Requests and answers that you have not seen in the app."
    >
      <Segments
        name="Email me what I miss"
        choices={ON_OR_OFF}
        value={account.mailsNotices}
        onChange={choose}
      />
    </Field>
  );
}

function Account({ account, navigation }) {
  const dispatch = useDispatch();
  const isCramped = useIsCramped();
  const confirm = useConfirm();
  const sendsEmail = useInstallation().sendsEmail;
  const [signOutOthers] = ownAccountCalls.useSignOutOthersMutation();
  const [exportData, exporting] = ownAccountCalls.useExportDataMutation();
  const [open, setOpen] = useState(null);
  const opens = (Form, title) => ({
    title,
    onPress: () => setOpen({ Form, title }),
  });
  const tell = ({ message }) => dispatch(toastShown(message));

  async function signOutElsewhere() {
    const question = {
      title: 'Sign out other devices?',
      body: 'You stay signed in here.',
      yes: 'Yes, sign out',
    };
    if (!(await confirm(question))) return;
    tell(
      (await signOutOthers()).error ?? {
        message: 'Other devices are signed out.',
      },
    );
  }

  async function download() {
    const { data, error } = await exportData();
    exporting.reset();
    if (error) return tell(error);
    const photos = data.photos.map((photo) => ({
      ...photo,
      url: mediaUri(photo.url),
    }));
    await saveCopy(JSON.stringify({ ...data, photos }, null, 2)).catch(() =>
      tell({ message: 'The file could not be saved.' }),
    );
  }

  const deletion = opens(DeletionSheet, 'Delete my account');
  return (
    <Scroll gap={16}>
      <VerifyEmail />
      <Card>
        <InfoRow
          icon="mail-outline"
          detail={account.email}
          {...opens(
            EmailSheet,
            account.email ? 'Change email' : 'Add an email',
          )}
        />
        {account.email && (
          <InfoRow
            icon="key-outline"
            {...opens(
              PasswordSheet,
              account.hasPassword ? 'Change password' : 'Set a password',
            )}
          />
        )}
        <InfoRow
          icon="ban-outline"
          title="Blocked members"
          onPress={() => navigation.navigate('Blocks')}
        />
        {sendsEmail && account.email && <MailChoice account={account} />}
      </Card>
      <Stack>
        <Button
          label={isCramped ? 'Sign out others' : 'Sign out other devices'}
          kind="plain"
          writes
          onPress={signOutElsewhere}
        />
        <Button
          label="Download my data"
          kind="plain"
          writes
          onPress={download}
        />
        <Button
          label={deletion.title}
          kind="danger"
          writes
          onPress={deletion.onPress}
        />
      </Stack>
      {open && (
        <open.Form
          account={account}
          title={open.title}
          onClose={() => setOpen(null)}
        />
      )}
    </Scroll>
  );
}

export const AccountScreen = ({ navigation }) => (
  <LoadedScreen title="Your account" query={ownAccountCalls.useAccountQuery()}>
    {(account, header) => (
      <Screen header={header}>
        <Account account={account} navigation={navigation} />
      </Screen>
    )}
  </LoadedScreen>
);
