import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  /** Text at the right edge. It is a button when `onPressDetail` is set. */
  detail?: ReactNode;
  onPressDetail?(): void;
}

export function SectionHeader({ title, detail, onPressDetail }: SectionHeaderProps) {
  const detailText = (
    <Text variant="caption" color="muted">
      {detail}
    </Text>
  );
  return (
    <Row justify="space-between" gap="sm" style={styles.header}>
      <Text variant="section" role="heading" style={styles.title}>
        {title}
      </Text>
      {onPressDetail ? (
        <Touchable accessibilityHint={title} hitSlop={spacing.lg} onPress={() => onPressDetail()}>
          {detailText}
        </Touchable>
      ) : (
        detail !== undefined && detailText
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs },
  title: { flexShrink: 1 },
});
