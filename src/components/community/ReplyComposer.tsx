import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useController, useWatch } from 'react-hook-form';
import { inputRules } from '../../api/inputRules';
import type { ReplyComposerState } from '../../hooks/community/useReplyComposer';
import { createThemedStyles, spacing } from '../../styles';
import { Column, ComposerBar, IconButton, OfflineNotice, Row } from '../ui';
import { MuteNotice } from './MuteNotice';
import { QuoteBlock } from './QuoteBlock';

interface ReplyComposerProps {
  composer: ReplyComposerState;
  placeholder: string;
}

/** The `footer` of a screen with replies. */
export function ReplyComposer({ composer, placeholder }: ReplyComposerProps) {
  const { control } = composer;
  const { ref, value, onChange } = useController({ control, name: 'body' }).field;
  const quote = useWatch({ control, name: 'quote' });
  return (
    <Column gap="sm" style={useStyles().composer}>
      <MuteNotice>
        <OfflineNotice action="reply or react" />
        {quote && (
          <Row gap="sm">
            <Column fill>
              <QuoteBlock quote={quote} lineCount={1} />
            </Column>
            <IconButton icon={XIcon} label="Remove quote" color="muted" onPress={composer.removeQuote} />
          </Row>
        )}
        <ComposerBar
          ref={ref}
          placeholder={placeholder}
          value={value}
          rule={inputRules.ReplyInput.body}
          busy={composer.isSending}
          onChangeText={onChange}
          onSend={composer.sendReply}
        />
      </MuteNotice>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The negative margins carry the hairline to the edges of the screen's footer.
  composer: {
    marginTop: -spacing.sm,
    marginHorizontal: -spacing.gutter,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
