import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { inputRules } from '../../api/inputRules';
import type { AssistantStatus } from '../../api/schema';
import type { QuestionComposer } from '../../hooks/assistant/useQuestionComposer';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createThemedStyles, spacing } from '../../styles';
import { getErrorMessage, hasErrorCode } from '../../utils/errors';
import { ChipPicker, Column, ComposerBar, Notice, OfflineNotice } from '../ui';
import { LimitNotice } from './LimitNotice';

interface QuestionFooterProps {
  composer: QuestionComposer;
  status: AssistantStatus | undefined;
  /** These are not suggested again. */
  recentQuestions: string[];
}

export function QuestionFooter({ composer, status, recentQuestions }: QuestionFooterProps) {
  const { text, setText, sendQuestion, pendingQuestion, failure } = composer;
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isAtLimit = status?.remainingCount === 0;
  const suggestions = (status?.suggestedQuestions ?? [])
    .filter(question => !recentQuestions.includes(question))
    .map(question => ({ value: question, label: question }));
  const showsSuggestions = isOnline && !isAtLimit && !pendingQuestion && !text && suggestions.length > 0;

  return (
    <>
      {isAtLimit && <LimitNotice status={status} />}
      {failure && !hasErrorCode(failure.error, 'question_limit_reached') && (
        <Notice
          color="danger"
          icon={WarningCircleIcon}
          action={{ label: 'Retry', requiresNetwork: true, onPress: () => sendQuestion(failure.question) }}
        >
          {getErrorMessage(failure.error)}
        </Notice>
      )}
      {showsSuggestions && <ChipPicker options={suggestions} value={undefined} onChange={sendQuestion} />}
      <OfflineNotice action="ask a question" />
      <Column style={styles.composer}>
        <ComposerBar
          placeholder="Ask about the Cardinals"
          value={text}
          rule={inputRules.AssistantQuestionInput.text}
          busy={pendingQuestion !== undefined}
          onChangeText={setText}
          onSend={() => sendQuestion(text)}
        />
      </Column>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  composer: {
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
