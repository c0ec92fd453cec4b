import { useState } from 'react';
import { AssistantWelcome } from '../../components/assistant/AssistantWelcome';
import { ConversationList } from '../../components/assistant/ConversationList';
import { ConversationSkeleton } from '../../components/assistant/ConversationSkeleton';
import { FirstUseNote } from '../../components/assistant/FirstUseNote';
import { QuestionFooter } from '../../components/assistant/QuestionFooter';
import { Badge, QueryView, Screen } from '../../components/ui';
import { useAssistantStatus, useConversation } from '../../hooks/assistant/useAssistant';
import { useQuestionComposer } from '../../hooks/assistant/useQuestionComposer';

const RECENT_QUESTION_COUNT = 3;

export function AssistantScreen() {
  const status = useAssistantStatus().data;
  const conversation = useConversation();
  const composer = useQuestionComposer();
  const [hasAgreed, setHasAgreed] = useState(false);
  const recentQuestions = (conversation.data?.pages[0]?.items ?? [])
    .slice(0, RECENT_QUESTION_COUNT)
    .map(({ question }) => question.text);
  const hasAsked = recentQuestions.length > 0;

  const footer =
    hasAsked || hasAgreed ? (
      <QuestionFooter composer={composer} status={status} recentQuestions={recentQuestions} />
    ) : (
      <FirstUseNote onAgree={() => setHasAgreed(true)} />
    );

  return (
    <Screen
      title="Ask Redcrest"
      scrolls={false}
      headerRight={
        status && (
          <Badge
            label={`${status.remainingCount} left today`}
            color={status.remainingCount > 0 ? 'muted' : 'coin'}
          />
        )
      }
      footer={conversation.data && footer}
    >
      <QueryView query={conversation} skeleton={<ConversationSkeleton />}>
        {() =>
          hasAsked || composer.pendingQuestion ? (
            <ConversationList query={conversation} pendingQuestion={composer.pendingQuestion} />
          ) : (
            <AssistantWelcome />
          )
        }
      </QueryView>
    </Screen>
  );
}
