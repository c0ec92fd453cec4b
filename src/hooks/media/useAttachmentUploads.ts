import { useEffect, useRef, useState } from 'react';
import type { Media } from '../../api/schema';
import { usePlatform, type MediaKind, type PickedMedia } from '../../platform';
import { createIdempotencyKey } from '../../utils/createIdempotencyKey';
import { getErrorMessage, hasErrorCode } from '../../utils/errors';
import { countRemainingSlots, findLimitError } from './attachmentLimits';
import { useMediaUploader } from './useMediaUploader';

/** A picked file and, once uploaded, its record. It is serializable, so a draft can store it. */
interface PickedAttachment {
  id: string;
  file: PickedMedia;
  uploaded?: Media;
}

/** An attachment that the edited post already has. It has no local file. */
interface PostedAttachment {
  id: string;
  file?: undefined;
  uploaded: Media;
}

export type Attachment = PickedAttachment | PostedAttachment;

export function getAttachmentKind({ file, uploaded }: Attachment): MediaKind {
  return file ? file.kind : uploaded.kind;
}

export type AttachmentUploads = ReturnType<typeof useAttachmentUploads>;

/** Picks and uploads the attachments of a post. The caller stores `attachments`. */
export function useAttachmentUploads(
  attachments: Attachment[],
  onChange: (attachments: Attachment[]) => void,
) {
  const { mediaLibrary } = usePlatform();
  const { progressById, uploadFile, cancelUpload } = useMediaUploader();
  const [pickError, setPickError] = useState<string>();
  const [uploadError, setUploadError] = useState<string>();
  // The picker closes before it has exported its files, so the post can be sent in between.
  const pendingPick = useRef(Promise.resolve());

  // Uploads finish between renders, and each must build on the result of the previous one.
  const latestAttachments = useRef(attachments);
  useEffect(() => {
    latestAttachments.current = attachments;
  }, [attachments]);

  function updateAttachments(update: (current: Attachment[]) => Attachment[]) {
    latestAttachments.current = update(latestAttachments.current);
    onChange(latestAttachments.current);
  }

  async function uploadAttachment(attachment: Attachment): Promise<string> {
    if (!attachment.file) return attachment.uploaded.id;
    if (attachment.uploaded) return attachment.uploaded.id;
    try {
      const uploaded = await uploadFile(attachment.id, attachment.file);
      updateAttachments(current =>
        current.map(item => (item.id === attachment.id ? { ...item, uploaded } : item)),
      );
      return uploaded.id;
    } catch (error) {
      const isStillAttached = latestAttachments.current.some(({ id }) => id === attachment.id);
      if (isStillAttached) setUploadError(getErrorMessage(error));
      throw error;
    }
  }

  function uploadAll(): Promise<string[]> {
    return Promise.all(latestAttachments.current.map(uploadAttachment));
  }

  function startUploads() {
    void Promise.allSettled(latestAttachments.current.map(uploadAttachment));
  }

  const kinds = attachments.map(getAttachmentKind);

  async function addPickedFiles(kind: MediaKind, selectionLimit: number) {
    try {
      const pickedFiles = await mediaLibrary.pickMedia(kind, selectionLimit);
      setPickError(pickedFiles.map(findLimitError).find(Boolean));
      const added = pickedFiles
        .filter(file => !findLimitError(file))
        .map(file => ({ id: createIdempotencyKey(), file }));
      if (added.length === 0) return;
      updateAttachments(current => [...current, ...added]);
      startUploads();
    } catch {
      setPickError(`We couldn't open that ${kind}. Try another one.`);
    }
  }

  function pickAttachments(kind: MediaKind, selectionLimit = countRemainingSlots(kinds, kind)) {
    pendingPick.current = addPickedFiles(kind, selectionLimit);
    return pendingPick.current;
  }

  function removeAttachment(attachmentId: string) {
    updateAttachments(current => current.filter(({ id }) => id !== attachmentId));
    cancelUpload(attachmentId);
  }

  /** Completes every upload, then calls `sendPost` with the media IDs. */
  async function submitPost<Result>(sendPost: (mediaIds: string[]) => Promise<Result>): Promise<Result> {
    await pendingPick.current;
    try {
      return await sendPost(await uploadAll());
    } catch (error) {
      if (!hasErrorCode(error, 'media_unavailable')) throw error;
      // The server deletes unattached uploads after a day, which a draft can outlast.
      updateAttachments(current =>
        current.map(item => (item.file ? { id: item.id, file: item.file } : item)),
      );
      return sendPost(await uploadAll());
    }
  }

  const hasFailedUpload = attachments.some(({ id, uploaded }) => !uploaded && progressById[id] === undefined);
  return {
    attachments,
    progressById,
    pickError,
    // A restored draft can hold an unfinished upload without an error.
    uploadError: hasFailedUpload ? (uploadError ?? "It didn't finish last time.") : undefined,
    canAdd: (kind: MediaKind) => countRemainingSlots(kinds, kind) > 0,
    pickAttachments,
    removeAttachment,
    startUploads,
    submitPost,
  };
}
