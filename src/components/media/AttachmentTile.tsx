import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { StyleSheet, View } from 'react-native';
import { Video } from 'react-native-video';
import {
  getAttachmentKind,
  type Attachment,
  type AttachmentUploads,
} from '../../hooks/media/useAttachmentUploads';
import { createThemedStyles, fixedColors, radii, sizes, spacing } from '../../styles';
import { Column, DarkSurface, Icon, ProgressBar, Text, Touchable } from '../ui';
import { DurationBadge } from './DurationBadge';
import { Photo } from './Photo';

interface AttachmentTileProps {
  attachment: Attachment;
  uploads: AttachmentUploads;
  /** Identifies the attachment for VoiceOver, such as "photo 2". */
  name: string;
}

/** The preview of one attachment, with its upload state and a button that removes it. */
export function AttachmentTile({ attachment, uploads, name }: AttachmentTileProps) {
  const styles = useStyles();
  const { id, file, uploaded } = attachment;
  const progress = uploads.progressById[id];
  return (
    <DarkSurface>
      <View style={styles.tile}>
        {getAttachmentKind(attachment) === 'photo' ? (
          <Photo uris={[file?.uri, uploaded?.thumbnailUrl]} />
        ) : (
          <Video
            source={{ uri: uploaded?.url ?? file?.uri }}
            paused
            muted
            resizeMode="cover"
            style={StyleSheet.absoluteFill}
          />
        )}
        {uploaded?.durationSec !== undefined && <DurationBadge seconds={uploaded.durationSec} />}
        {!uploaded && progress !== undefined && (
          <Column justify="flex-end" gap="xs" style={styles.overlay}>
            <Text variant="badge" tabular>
              {Math.round(progress * 100)}%
            </Text>
            <ProgressBar fraction={progress} label={`Uploading ${name}`} />
          </Column>
        )}
        {!uploaded && progress === undefined && (
          <Column
            accessible
            aria-label={`Upload of ${name} failed`}
            align="center"
            justify="center"
            style={styles.overlay}
          >
            <Icon source={WarningCircleIcon} size={28} color="danger" weight="fill" />
          </Column>
        )}
        <Touchable
          aria-label={`Remove ${name}`}
          onPress={() => uploads.removeAttachment(id)}
          style={styles.removeTarget}
        >
          <View style={styles.removeMark}>
            <Icon source={XIcon} size={14} weight="bold" />
          </View>
        </Touchable>
      </View>
    </DarkSurface>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: '100%',
    aspectRatio: 1,
    borderRadius: radii.control,
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
  overlay: { position: 'absolute', inset: 0, padding: spacing.sm, backgroundColor: fixedColors.scrim },
  removeTarget: {
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xs,
  },
  removeMark: {
    padding: spacing.xs + spacing.xxs,
    borderRadius: radii.round,
    backgroundColor: fixedColors.scrim,
  },
}));
