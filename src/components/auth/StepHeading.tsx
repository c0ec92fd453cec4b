import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';
import { Column, Text } from '../ui';

export function StepHeading({ title, message }: { title: string; message: string }) {
  return (
    <Column gap="sm" style={styles.heading}>
      <Text variant="display" role="heading">
        {title}
      </Text>
      <Text color="muted">{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.lg, marginBottom: spacing.sm },
});
