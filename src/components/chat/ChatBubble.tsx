import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../styles';
import { Text, Touchable } from '../ui';

interface ChatBubbleProps {
  text: string;
  /** An own message is right-aligned on the accent color. */
  isOwn: boolean;
  header?: ReactNode;
  footer?: ReactNode;
  onLongPress?(): void;
}

/** A message bubble up to 80% as wide as its parent column. */
export function ChatBubble({ text, isOwn, header, footer, onLongPress }: ChatBubbleProps) {
  const styles = useStyles();
  const style = [styles.bubble, isOwn ? styles.own : styles.incoming];
  const content = (
    <>
      {header}
      <Text color={isOwn ? 'onDark' : 'text'}>{text}</Text>
      {footer}
    </>
  );
  if (!onLongPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      accessibilityHint="Opens the message's options"
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => onLongPress()}
      onLongPress={() => onLongPress()}
      hitSlop={spacing.xs}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: spacing.xs, backgroundColor: colors.accentSurface },
  incoming: { alignSelf: 'flex-start', borderBottomLeftRadius: spacing.xs, backgroundColor: colors.surface },
}));
