import { useMutation, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import type { AssistantExchange, AssistantExchangePage } from '../../api/schema';
import { saveDraft } from '../../services/draftStorage';
import { createIdempotencyKey } from '../../utils/createIdempotencyKey';
import { getErrorMessage } from '../../utils/errors';
import { SECOND_MS } from '../../utils/time';
import { useApi, useInvalidateQueries } from '../api';
import { useFormDraft } from '../useFormDraft';
import { CONVERSATION_KEY } from './useAssistant';

const DRAFT_KEY = 'assistant';
/** Longer than the server's limit for one answer. */
const ANSWER_TIMEOUT_MS = 70 * SECOND_MS;

type Conversation = InfiniteData<AssistantExchangePage>;

interface Attempt {
  text: string;
  idempotencyKey: string;
}

export type QuestionComposer = ReturnType<typeof useQuestionComposer>;

function prependExchange(conversation: Conversation, exchange: AssistantExchange): Conversation {
  const pages = conversation.pages.map((page, index) => {
    const otherItems = page.items.filter(item => item.question.id !== exchange.question.id);
    return { ...page, items: index === 0 ? [exchange, ...otherItems] : otherItems };
  });
  return { ...conversation, pages };
}

/** Holds the typed question and sends it. A question that fails returns to the input. */
export function useQuestionComposer() {
  const api = useApi();
  const queryClient = useQueryClient();
  const invalidateQueries = useInvalidateQueries();
  const form = useForm({ defaultValues: { text: '' } });
  const { field } = useController({ control: form.control, name: 'text' });
  useFormDraft(DRAFT_KEY, form);

  const { mutate, variables, isPending, error } = useMutation({
    mutationFn: ({ text, idempotencyKey }: Attempt) =>
      api.post('/assistant/messages', {
        body: { text },
        header: { 'Idempotency-Key': idempotencyKey },
        timeout: ANSWER_TIMEOUT_MS,
      }),
    meta: { showsOwnError: true },
    onSuccess(exchange) {
      queryClient.setQueryData<Conversation>(
        CONVERSATION_KEY,
        data => data && prependExchange(data, exchange),
      );
      AccessibilityInfo.announceForAccessibility(exchange.answer.text);
    },
    onError(failure, { text }) {
      AccessibilityInfo.announceForAccessibility(getErrorMessage(failure));
      if (form.getValues('text').trim() !== '') return;
      field.onChange(text);
      // The form stores no draft once its screen has closed.
      void saveDraft(DRAFT_KEY, { text });
    },
    onSettled: () => void invalidateQueries('/assistant', '/assistant/messages'),
  });

  function sendQuestion(question: string): void {
    if (isPending) return;
    const text = question.trim();
    if (text === field.value.trim()) field.onChange('');
    // The same key keeps a retry from costing a second question when only the response was lost.
    mutate(error && variables?.text === text ? variables : { text, idempotencyKey: createIdempotencyKey() });
  }

  return {
    text: field.value,
    setText: field.onChange,
    sendQuestion,
    pendingQuestion: isPending ? variables.text : undefined,
    failure: error && variables ? { error, question: variables.text } : undefined,
  };
}
