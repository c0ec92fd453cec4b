import DateTimePicker from '@react-native-community/datetimepicker';
import type { DatePickerProps } from '../Platform';

export function DatePicker({ isDark, onChange, ...pickerProps }: DatePickerProps) {
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}
