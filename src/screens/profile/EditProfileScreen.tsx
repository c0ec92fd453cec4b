import { useController, useForm } from 'react-hook-form';
import type { FlairId } from '../../api/schema';
import { FavoriteSportsPicker, FlairPicker, HandleField } from '../../components/profile/ProfileFields';
import { Button, OfflineNotice, Screen, SectionHeader } from '../../components/ui';
import { useHandleCheck } from '../../hooks/profile/useHandleCheck';
import { useProfile, useUpdateProfile } from '../../hooks/profile/useProfile';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { showToast } from '../../services/toast';

interface ProfileForm {
  handle: string;
  flairId: FlairId | null;
  favoriteSportIds: string[];
}

export function EditProfileScreen() {
  const { handle = '', flairId = null, favoriteSportIds } = useProfile();
  const { control, formState, handleSubmit } = useForm<ProfileForm>({
    defaultValues: { handle, flairId, favoriteSportIds },
  });
  const handleField = useController({ control, name: 'handle' }).field;
  const flairField = useController({ control, name: 'flairId' }).field;
  const sportsField = useController({ control, name: 'favoriteSportIds' }).field;
  // An unchanged handle is neither checked nor sent, so a term blocked since then cannot prevent other edits.
  const newHandle = handleField.value.trim() === handle ? undefined : handleField.value;
  const handleCheck = useHandleCheck(newHandle ?? '');
  const updateProfile = useUpdateProfile();
  const leaveAfterSave = useDiscardGuard(formState.isDirty);

  function saveProfile(form: ProfileForm) {
    updateProfile.mutate(
      { ...form, handle: newHandle },
      {
        onSuccess() {
          showToast('Profile saved');
          leaveAfterSave();
        },
      },
    );
  }

  return (
    <Screen
      title="Edit profile"
      footer={
        <>
          <OfflineNotice action="save your profile" />
          <Button
            label="Save"
            requiresNetwork
            disabled={!formState.isDirty || (newHandle !== undefined && !handleCheck.isAvailable)}
            busy={updateProfile.isPending}
            onPress={handleSubmit(saveProfile)}
          />
        </>
      }
    >
      <HandleField value={handleField.value} onChange={handleField.onChange} check={handleCheck} />
      <SectionHeader title="Favorite sports" />
      <FavoriteSportsPicker value={sportsField.value} onChange={sportsField.onChange} />
      <SectionHeader title="Flair" detail="Shows beside your handle" />
      <FlairPicker value={flairField.value} onChange={flairField.onChange} />
    </Screen>
  );
}
