import { createThemedStyles, radii, sizes, spacing } from '../../styles';
import type { PickerProps } from './Chip';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({ options, value, onChange }: PickerProps<Value>) {
  const styles = useStyles();
  return (
    <Row role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="segment"
              color={isSelected ? 'inverseText' : 'muted'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { padding: spacing.xs, borderRadius: radii.round, backgroundColor: colors.surface },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  selected: { backgroundColor: colors.text },
}));
