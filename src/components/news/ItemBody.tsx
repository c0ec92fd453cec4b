import { View } from 'react-native';
import { createThemedStyles, spacing } from '../../styles';
import { Column, Row, Text } from '../ui';

const LINE_PATTERN = /^(?:(##|>|-) +)?([^]*)$/;

function BodyLine({ line }: { line: string }) {
  const styles = useStyles();
  const [, marker, text] = LINE_PATTERN.exec(line) ?? [];
  switch (marker) {
    case '##':
      return (
        <Text variant="subtitle" role="heading" style={styles.heading}>
          {text}
        </Text>
      );
    case '>':
      return (
        <View style={styles.quote}>
          <Text variant="score" selectable>
            {text}
          </Text>
        </View>
      );
    case '-':
      return (
        <Row gap="md" align="flex-start">
          <Text variant="reading" color="accentText" aria-hidden>
            •
          </Text>
          <Text variant="reading" selectable style={styles.listText}>
            {text}
          </Text>
        </Row>
      );
    default:
      return (
        <Text variant="reading" selectable>
          {text}
        </Text>
      );
  }
}

/** Sets each line as a paragraph, or by its marker as a heading (##), a pull quote (>) or a list item (-). */
export function ItemBody({ body }: { body: string }) {
  const lines = body
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);
  return (
    <Column gap="lg">
      {lines.map((line, index) => (
        <BodyLine key={index} line={line} />
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { marginTop: spacing.sm, marginBottom: -spacing.sm },
  quote: {
    marginVertical: spacing.sm,
    paddingLeft: spacing.lg,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
  },
  listText: { flex: 1 },
}));
