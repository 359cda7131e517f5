import { Header } from '../../components/layout/Header';
import { ProfileForm } from '../../components/profile/ProfileForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useProfileForm } from '../../hooks/useProfileForm';

export function EditProfileScreen({ navigation }) {
  const profile = useProfileForm();
  const leave = useLeaveGuard(profile.hasChanges);
  return (
    <ProfileForm
      profile={profile}
      header={<Header title="Edit profile" onBack={navigation.goBack} />}
      saveLabel="Save"
      onSave={profile.save(() => leave(navigation.goBack))}
    />
  );
}
