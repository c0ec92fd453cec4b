import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { View } from 'react-native';
import { usePlatform } from '../../platform';
import { createThemedStyles, getHighlightColor, radii, spacing } from '../../styles';
import { Grid } from './Grid';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TilePickerProps<Value> {
  role: 'checkbox' | 'radio';
  options: { value: Value; label: string; icon: IconSource }[];
  selectedValues: Value[];
  onToggle(value: Value): void;
}

/** Three columns of selectable icon tiles. */
export function TilePicker<Value extends string>({
  role,
  options,
  selectedValues,
  onToggle,
}: TilePickerProps<Value>) {
  const styles = useStyles();
  const { triggerHaptic } = usePlatform();
  return (
    <Grid columnCount={3}>
      {options.map(({ value, label, icon }) => {
        const isSelected = selectedValues.includes(value);
        return (
          <Touchable
            key={value}
            role={role}
            aria-checked={isSelected}
            onPress={() => {
              triggerHaptic('selection');
              onToggle(value);
            }}
            style={[styles.tile, isSelected && styles.selected]}
          >
            <Icon source={icon} size={38} color={isSelected ? 'text' : 'muted'} weight="duotone" />
            <Text variant="captionStrong" align="center">
              {label}
            </Text>
            {isSelected && (
              <View style={styles.checkmark}>
                <Icon source={CheckCircleIcon} size={18} color="accent" weight="fill" />
              </View>
            )}
          </Touchable>
        );
      })}
    </Grid>
  );
}

const useStyles = createThemedStyles(theme => ({
  tile: {
    flexGrow: 1,
    minHeight: 112,
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    padding: spacing.sm,
    paddingTop: spacing.lg + spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  selected: {
    borderColor: theme.colors.accent,
    backgroundColor: getHighlightColor(theme, 'accent'),
  },
  checkmark: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
