import { usePlatform, type DatePickerProps } from '../../platform';
import { useTheme } from '../../styles';
import { ListRow } from './ListRow';

interface DateRowProps extends Omit<DatePickerProps, 'isDark' | 'accessibilityLabel'> {
  title: string;
}

export function DateRow({ title, ...pickerProps }: DateRowProps) {
  const { DatePicker } = usePlatform();
  const { isDark } = useTheme();
  return (
    <ListRow
      title={title}
      trailing={<DatePicker accessibilityLabel={title} isDark={isDark} {...pickerProps} />}
    />
  );
}
