import { createThemedStyles, radii, spacing } from '../../styles';
import { formatDate } from '../../utils/time';
import { Row, Text, Touchable } from '../ui';

interface DayPickerProps {
  /** At most seven dates. */
  dates: string[];
  value: string | undefined;
  onChange(date: string): void;
}

export function DayPicker({ dates, value, onChange }: DayPickerProps) {
  const styles = useStyles();
  return (
    <Row role="tablist" gap="xs">
      {dates.map(date => {
        const isSelected = date === value;
        return (
          <Touchable
            key={date}
            role="tab"
            aria-selected={isSelected}
            aria-label={formatDate(date, 'weekdayMonthDay')}
            onPress={() => onChange(date)}
            style={[styles.day, isSelected && styles.selected]}
          >
            <Text variant="overline" color={isSelected ? 'inverseText' : 'muted'} maxFontSizeMultiplier={1.3}>
              {formatDate(date, 'weekday')}
            </Text>
            <Text variant="scoreSmall" color={isSelected ? 'inverseText' : 'text'}>
              {Number(date.slice(-2))}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: {
    flex: 1,
    maxWidth: 64,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.text },
}));
