import { ScrollView } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '../../styles';
import { Icon, type IconSource } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 34;

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconSource;
  selected?: boolean;
  disabled?: boolean;
}

export function Chip({ label, onPress, icon, selected, disabled }: ChipProps) {
  const styles = useStyles();
  const restingColor = disabled ? 'muted' : 'text';
  const color = selected ? 'inverseText' : restingColor;
  return (
    <Touchable aria-selected={selected} disabled={disabled} onPress={() => onPress()} style={styles.target}>
      <Row gap="xs" style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon source={icon} size={15} color={color} weight="fill" />}
        <Text variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

export interface PickerProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: NoInfer<Value> | undefined;
  onChange(value: NoInfer<Value>): void;
}

/** One choice among chips, in a row that scrolls to the screen's edges or, with `wrap`, in several rows. */
export function ChipPicker<Value>({
  options,
  value,
  onChange,
  wrap,
}: PickerProps<Value> & { wrap?: boolean }) {
  const styles = useStyles();
  const chips = options.map(option => (
    <Chip
      key={String(option.value)}
      label={option.label}
      selected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
  return wrap ? (
    <Row wrap style={styles.wrapped}>
      {chips}
    </Row>
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center', maxWidth: '100%' },
  chip: {
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: spacing.md + spacing.xxs,
    borderRadius: radii.round,
    borderWidth: isDark ? 0 : 1,
    borderColor: colors.border,
    backgroundColor: isDark ? colors.raised : colors.surface,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  label: { flexShrink: 1 },
  wrapped: { columnGap: spacing.sm },
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.gutter,
    marginVertical: (CHIP_HEIGHT - sizes.touchTarget) / 2,
  },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
