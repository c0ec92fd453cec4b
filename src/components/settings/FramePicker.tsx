import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { View } from 'react-native';
import type { FrameId } from '../../api/schema';
import { useProfile } from '../../hooks/profile/useProfile';
import { createThemedStyles, radii, spacing } from '../../styles';
import { Avatar, Card, Grid, Icon } from '../ui';
import { AppearanceOption, type AppearancePickerProps } from './AppearanceOption';

const frames: { id: FrameId | null; name: string }[] = [
  { id: null, name: 'None' },
  { id: 'gold', name: 'Gold' },
  { id: 'cardinal', name: 'Cardinal' },
  { id: 'ice', name: 'Ice' },
];

export function FramePicker({ value, isPremium, onChange }: AppearancePickerProps<FrameId | null>) {
  const styles = useStyles();
  const { handle } = useProfile();
  return (
    <Card style={styles.card}>
      <Grid columnCount={frames.length}>
        {frames.map(({ id, name }) => (
          <AppearanceOption
            key={name}
            name={name}
            category="frame"
            isSelected={id === value}
            isLocked={id !== null && !isPremium}
            onSelect={() => onChange(id)}
          >
            <View style={styles.preview}>
              <Avatar name={handle} size={52} frameId={id ?? undefined} />
              {id === value && (
                <View style={styles.checkmark}>
                  <Icon source={CheckCircleIcon} size={20} weight="fill" />
                </View>
              )}
            </View>
          </AppearanceOption>
        ))}
      </Grid>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingHorizontal: spacing.sm },
  preview: { padding: spacing.xs },
  checkmark: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
}));
