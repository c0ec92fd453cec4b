import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { AttachmentUploads } from '../../hooks/media/useAttachmentUploads';
import { Notice } from '../ui';

export function AttachmentErrors({ uploads }: { uploads: AttachmentUploads }) {
  const { pickError, uploadError, startUploads } = uploads;
  return (
    <>
      {pickError ? <Notice icon={WarningCircleIcon}>{pickError}</Notice> : null}
      {uploadError ? (
        <Notice
          color="danger"
          icon={WarningCircleIcon}
          action={{ label: 'Retry', requiresNetwork: true, onPress: startUploads }}
        >
          Upload failed. {uploadError}
        </Notice>
      ) : null}
    </>
  );
}
