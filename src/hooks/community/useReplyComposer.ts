import { useMutation } from '@tanstack/react-query';
import type { Reply, ReplyQuote } from '../../api/schema';
import { useApi } from '../api';
import { usePostDraft } from './usePostDraft';
import { useInvalidateReplies } from './useReplies';

interface ReplyFields {
  body: string;
  quote: ReplyQuote | null;
}

const emptyFields: ReplyFields = { body: '', quote: null };

export type ReplyComposerState = ReturnType<typeof useReplyComposer>;

/** Holds the reply draft of a thread or a game. A list calls `quoteReply`, and `ReplyComposer` renders the rest. */
export function useReplyComposer(target: { threadId: string } | { gameId: string }, onSent?: () => void) {
  const api = useApi();
  const invalidateReplies = useInvalidateReplies();
  const storageKey = 'threadId' in target ? `reply:${target.threadId}` : `game-reply:${target.gameId}`;
  const { form, renewKey, clearDraft, handleSendError } = usePostDraft(storageKey, emptyFields);

  const creation = useMutation({
    mutationFn(values: ReplyFields & { idempotencyKey: string }) {
      const request = {
        header: { 'Idempotency-Key': values.idempotencyKey },
        body: { body: values.body, quotedReplyId: values.quote?.replyId },
      };
      return 'threadId' in target
        ? api.post('/threads/{threadId}/replies', { path: target, ...request })
        : api.post('/games/{gameId}/thread/replies', { path: target, ...request });
    },
    onSuccess(_, sentValues) {
      // Text typed while the request was in flight is kept.
      if (form.getValues('body') === sentValues.body) clearDraft();
      else renewKey();
      invalidateReplies();
    },
    onError: handleSendError,
  });

  function quoteReply({ id, author, body }: Reply) {
    form.setValue('quote', { replyId: id, author, excerpt: body });
    form.setFocus('body');
  }

  return {
    control: form.control,
    isSending: creation.isPending,
    sendReply: () => creation.mutate(form.getValues(), { onSuccess: onSent }),
    quoteReply,
    removeQuote: () => form.setValue('quote', null),
  };
}
