import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { DatePickerProps } from '../../src/platform';

export function FakeDatePicker({
  mode,
  value,
  minimumDate,
  isDark,
  accessibilityLabel,
  onChange,
}: DatePickerProps) {
  const pattern = mode === 'date' ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm";
  return (
    <input
      className="date-picker"
      style={{ colorScheme: isDark ? 'dark' : 'light' }}
      type={mode === 'date' ? 'date' : 'datetime-local'}
      aria-label={accessibilityLabel}
      value={format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      onChange={event => event.target.value && onChange(parseISO(event.target.value))}
    />
  );
}
