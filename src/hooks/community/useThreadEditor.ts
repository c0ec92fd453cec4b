import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { Thread } from '../../api/schema';
import { useApi } from '../api';
import { useAttachmentUploads, type Attachment } from '../media/useAttachmentUploads';
import { useDiscardGuard } from '../useDiscardGuard';
import { useRefreshMute } from './useMute';
import type { ThreadText } from './useThreadComposer';
import { useStoreThread } from './useThreads';

/** Holds the edited text and attachments of `thread`, saves them and leaves the screen. */
export function useThreadEditor(thread: Thread) {
  const api = useApi();
  const form = useForm<ThreadText>({ defaultValues: { title: thread.title, body: thread.body } });
  const [attachments, setAttachments] = useState<Attachment[]>(() =>
    thread.media.map(uploaded => ({ id: uploaded.id, uploaded })),
  );
  const uploads = useAttachmentUploads(attachments, setAttachments);
  const hasChangedAttachments =
    attachments.length !== thread.media.length || attachments.some(({ file }) => file);
  const leaveAfterSave = useDiscardGuard(form.formState.isDirty || hasChangedAttachments);

  const update = useMutation({
    mutationFn: (text: ThreadText) =>
      uploads.submitPost(mediaIds =>
        api.put('/threads/{threadId}', {
          path: { threadId: thread.id },
          body: hasChangedAttachments ? { ...text, mediaIds } : text,
        }),
      ),
    onSuccess: useStoreThread(),
    onError: useRefreshMute(),
  });

  return {
    form,
    uploads,
    isSaving: update.isPending,
    saveThread: form.handleSubmit(text => update.mutate(text, { onSuccess: leaveAfterSave })),
  };
}
