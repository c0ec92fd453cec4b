import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { AssistantExchange } from '../../api/schema';
import type { useConversation } from '../../hooks/assistant/useAssistant';
import { spacing } from '../../styles';
import { preventScoreLineBreaks } from '../../utils/text';
import { ChatBubble } from '../chat/ChatBubble';
import { Button, Column, Text } from '../ui';
import { AnswerSources } from './AnswerSources';
import { AssistantRow } from './AssistantRow';
import { TypingIndicator } from './TypingIndicator';

interface ConversationListProps {
  query: ReturnType<typeof useConversation>;
  pendingQuestion: string | undefined;
}

function ExchangeRow({ question, children }: { question: string; children: ReactNode }) {
  return (
    <Column gap="md" style={styles.exchange}>
      <ChatBubble text={question} isOwn />
      <AssistantRow>{children}</AssistantRow>
    </Column>
  );
}

/** The list is inverted, so that the latest answer stays above the keyboard. */
export function ConversationList({ query, pendingQuestion }: ConversationListProps) {
  const listRef = useRef<FlatList<AssistantExchange>>(null);
  useEffect(() => {
    if (pendingQuestion) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [pendingQuestion]);

  return (
    <FlatList
      ref={listRef}
      aria-label="Conversation"
      inverted
      data={query.data?.pages.flatMap(page => page.items)}
      keyExtractor={({ question }) => question.id}
      renderItem={({ item: { question, answer, sources } }) => (
        <ExchangeRow question={question.text}>
          <Text selectable style={styles.answer}>
            {preventScoreLineBreaks(answer.text)}
          </Text>
          {sources.length > 0 && <AnswerSources sources={sources} />}
        </ExchangeRow>
      )}
      ListHeaderComponent={
        pendingQuestion ? (
          <ExchangeRow question={pendingQuestion}>
            <TypingIndicator />
          </ExchangeRow>
        ) : null
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            label={query.isFetchNextPageError ? "Couldn't load more. Retry" : 'Load earlier questions'}
            variant="plain"
            requiresNetwork
            busy={query.isFetchingNextPage}
            onPress={() => query.fetchNextPage()}
          />
        ) : null
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // In an inverted list, this keeps a short conversation at the top.
  content: { flexGrow: 1, justifyContent: 'flex-end' },
  exchange: { paddingVertical: spacing.sm },
  answer: { marginTop: spacing.xxs },
});
