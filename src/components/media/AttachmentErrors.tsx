import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { AttachmentUploads } from '../../hooks/media/useAttachmentUploads';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { ErrorNotice, Notice } from '../ui';

export function AttachmentErrors({ uploads }: { uploads: AttachmentUploads }) {
  const { pickError, uploadError, startUploads } = uploads;
  useAnnouncement(pickError);
  return (
    <>
      {pickError ? <Notice icon={WarningCircleIcon}>{pickError}</Notice> : null}
      {uploadError ? (
        <ErrorNotice
          message={`Upload failed. ${uploadError}`}
          action={{ label: 'Retry', requiresNetwork: true, onPress: startUploads }}
        />
      ) : null}
    </>
  );
}
