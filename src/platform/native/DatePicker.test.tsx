import { fireEvent, render, screen } from '@testing-library/react-native';
import { DatePicker } from './DatePicker';

test('reports the date of a native change event', () => {
  const onChange = jest.fn();
  const pickedDate = new Date('2027-09-04T19:30:00Z');
  render(
    <DatePicker
      mode="datetime"
      value={new Date(0)}
      isDark
      accessibilityLabel="Kickoff"
      onChange={onChange}
    />,
  );
  fireEvent(screen.getByLabelText('Kickoff'), 'change', { nativeEvent: { timestamp: pickedDate.getTime() } });
  expect(onChange).toHaveBeenCalledWith(pickedDate);
});
