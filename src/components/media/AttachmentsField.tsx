import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { VideoCameraIcon } from 'phosphor-react-native/src/icons/VideoCamera';
import { MAX_CLIP_DURATION_SEC, MAX_PHOTO_COUNT } from '../../hooks/media/attachmentLimits';
import { getAttachmentKind, type AttachmentUploads } from '../../hooks/media/useAttachmentUploads';
import { Column, Grid, Icon, Text } from '../ui';
import { AttachmentErrors } from './AttachmentErrors';
import { AttachmentTile } from './AttachmentTile';
import { PickerTile } from './PickerTile';

const pickers = [
  { kind: 'photo', icon: ImagesIcon, title: 'Photos', label: 'Add photos' },
  { kind: 'clip', icon: VideoCameraIcon, title: 'Clip', label: 'Add a clip' },
] as const;

/** A composer's photos or clip, with the tiles that add more. */
export function AttachmentsField({ uploads }: { uploads: AttachmentUploads }) {
  return (
    <Column gap="sm">
      <Grid columnCount={MAX_PHOTO_COUNT}>
        {uploads.attachments.map((attachment, index) => (
          <AttachmentTile
            key={attachment.id}
            attachment={attachment}
            uploads={uploads}
            name={getAttachmentKind(attachment) === 'clip' ? 'clip' : `photo ${index + 1}`}
          />
        ))}
        {pickers
          .filter(({ kind }) => uploads.canAdd(kind))
          .map(({ kind, icon, title, label }) => (
            <PickerTile key={kind} label={label} onPress={() => uploads.pickAttachments(kind)}>
              <Icon source={icon} size={24} weight="duotone" />
              <Text variant="captionStrong" numberOfLines={1}>
                {title}
              </Text>
            </PickerTile>
          ))}
      </Grid>
      <Text variant="caption" color="muted">
        Up to {MAX_PHOTO_COUNT} photos, or one clip of up to {MAX_CLIP_DURATION_SEC} seconds.
      </Text>
      <AttachmentErrors uploads={uploads} />
    </Column>
  );
}
