import { StyleSheet } from 'react-native';
import { usePlatform, type DatePickerProps } from '../../platform';
import { spacing, useTheme } from '../../styles';
import { Row } from './Layout';
import { Text } from './Text';

interface DateRowProps extends Omit<DatePickerProps, 'isDark' | 'accessibilityLabel'> {
  title: string;
}

/** The picker wraps below `title` when both do not fit on one line. */
export function DateRow({ title, ...pickerProps }: DateRowProps) {
  const { DatePicker } = usePlatform();
  const { isDark } = useTheme();
  return (
    <Row wrap gap="sm" justify="space-between" style={styles.row}>
      <Text>{title}</Text>
      <DatePicker accessibilityLabel={title} isDark={isDark} {...pickerProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingVertical: spacing.sm + spacing.xxs },
});
