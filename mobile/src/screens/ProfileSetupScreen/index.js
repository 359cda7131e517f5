import { Header } from '../../components/layout/Header';
import { ProfileForm } from '../../components/profile/ProfileForm';
import { SignOutButton } from '../../components/profile/SignOutButton';
import { useProfileForm } from '../../hooks/useProfileForm';

export function ProfileSetupScreen() {
  const profile = useProfileForm();
  return (
    <ProfileForm
      profile={profile}
      header={<Header title="Set up your profile" />}
      saveLabel="Continue"
      onSave={profile.save()}
    >
      <SignOutButton kind="link" />
    </ProfileForm>
  );
}
