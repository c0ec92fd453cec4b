import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { inputRules } from '../../api/inputRules';
import { MuteNotice } from '../../components/community/MuteNotice';
import { AttachmentErrors } from '../../components/media/AttachmentErrors';
import { AttachmentTile } from '../../components/media/AttachmentTile';
import { PickerTile } from '../../components/media/PickerTile';
import { Button, Column, FormTextField, IconTile, OfflineNotice, Screen, Text } from '../../components/ui';
import { useAttachmentUploads, type Attachment } from '../../hooks/media/useAttachmentUploads';
import { useAddFanPhoto } from '../../hooks/media/useFanPhotos';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';

export function AddFanPhotoScreen() {
  const { control, handleSubmit, formState } = useForm({ defaultValues: { caption: '' } });
  const [attachments, setAttachments] = useState<Attachment[]>([]);
  const uploads = useAttachmentUploads(attachments, setAttachments);
  const addPhoto = useAddFanPhoto(uploads);
  const [attachment] = attachments;
  const leaveAfterSave = useDiscardGuard(formState.isDirty || attachment !== undefined);

  const sharePhoto = handleSubmit(({ caption }) => addPhoto.mutate(caption, { onSuccess: leaveAfterSave }));

  // The caption precedes the photo, so that the keyboard never covers it.
  return (
    <Screen
      kind="cover"
      title="Add photo"
      footer={
        <MuteNotice>
          <OfflineNotice action="share" />
          <Button
            label="Share photo"
            requiresNetwork
            disabled={!attachment}
            busy={addPhoto.isPending}
            onPress={sharePhoto}
          />
        </MuteNotice>
      }
    >
      <FormTextField
        control={control}
        name="caption"
        label="Caption"
        placeholder="Say something about it (optional)"
        rule={inputRules.FanPhotoInput.caption}
        optional
        showsCounter
        returnKeyType="done"
      />
      <AttachmentErrors uploads={uploads} />
      {attachment ? (
        <AttachmentTile attachment={attachment} uploads={uploads} name="photo" />
      ) : (
        <PickerTile label="Choose a photo" onPress={() => uploads.pickAttachments('photo', 1)}>
          <Column align="center" gap="md">
            <IconTile icon={ImageIcon} color="pink" size={72} />
            <Text variant="subtitle">Choose a photo</Text>
          </Column>
          <Text color="muted" align="center">
            Your seat, your tailgate, your crew.
          </Text>
        </PickerTile>
      )}
      <Text variant="caption" color="muted">
        Every fan can see and save your photo. We remove its location data first.
      </Text>
    </Screen>
  );
}
