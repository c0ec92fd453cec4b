import { useMutation } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import type { Thread } from '../../api/schema';
import { useApi } from '../api';
import { useAttachmentUploads, type Attachment } from '../media/useAttachmentUploads';
import { usePostDraft } from './usePostDraft';
import { useStoreThread } from './useThreads';

export interface ThreadText {
  title: string;
  body: string;
}

const emptyFields = { title: '', body: '', attachments: [] as Attachment[] };

/** Holds the board's draft and its uploads, and posts them. */
export function useThreadComposer(boardId: string, onPosted: (thread: Thread) => void) {
  const api = useApi();
  const storeThread = useStoreThread();
  const { form, clearDraft, handleSendError } = usePostDraft(`thread:${boardId}`, emptyFields);
  const [title, body, attachments] = useWatch({
    control: form.control,
    name: ['title', 'body', 'attachments'],
  });
  const uploads = useAttachmentUploads(attachments, changed => form.setValue('attachments', changed));

  const creation = useMutation({
    mutationFn: (values: ThreadText & { idempotencyKey: string }) =>
      uploads.submitPost(mediaIds =>
        api.post('/boards/{boardId}/threads', {
          path: { boardId },
          header: { 'Idempotency-Key': values.idempotencyKey },
          body: { title: values.title, body: values.body, mediaIds },
        }),
      ),
    onSuccess(thread) {
      clearDraft();
      storeThread(thread);
    },
    onError: handleSendError,
    meta: { showsOwnError: true },
  });

  function discardDraft() {
    attachments.forEach(({ id }) => uploads.removeAttachment(id));
    creation.reset();
    clearDraft();
  }

  return {
    form,
    uploads,
    hasDraft: title !== '' || body !== '' || attachments.length > 0,
    isPosting: creation.isPending,
    error: creation.error,
    postThread: form.handleSubmit(values => creation.mutate(values, { onSuccess: onPosted })),
    discardDraft,
  };
}
