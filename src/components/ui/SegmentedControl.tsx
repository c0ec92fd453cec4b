import { createThemedStyles, radii, sizes, spacing } from '../../styles';
import type { PickerProps } from './Chip';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** With more segments than this, each one's width follows its label. */
const MAX_EQUAL_SEGMENT_COUNT = 2;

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
            style={[
              styles.segment,
              options.length > MAX_EQUAL_SEGMENT_COUNT && styles.proportional,
              isSelected && styles.selected,
            ]}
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
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  proportional: { flexBasis: 'auto' },
  selected: { backgroundColor: colors.text },
}));
