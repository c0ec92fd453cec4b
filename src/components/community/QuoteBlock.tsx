import { View } from 'react-native';
import type { ReplyQuote } from '../../api/schema';
import { createThemedStyles, radii } from '../../styles';
import { getDisplayName } from '../profile/UserLabel';
import { Column, Row, Text } from '../ui';

export function QuoteBlock({ quote, lineCount }: { quote: ReplyQuote; lineCount?: number }) {
  const styles = useStyles();
  const name = getDisplayName(quote.author);
  return (
    <Row gap="sm" align="stretch">
      <View style={[styles.rule, quote.excerpt === undefined && styles.unavailable]} />
      <Column fill>
        {quote.excerpt !== undefined && (
          <Text variant="captionStrong" color="accentText" numberOfLines={1} aria-label={`Quoting ${name}`}>
            {name}
          </Text>
        )}
        <Text variant="caption" color="muted" numberOfLines={lineCount}>
          {quote.excerpt ?? "The quoted reply isn't available."}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rule: { width: 3, borderRadius: radii.round, backgroundColor: colors.accent },
  unavailable: { backgroundColor: colors.muted },
}));
