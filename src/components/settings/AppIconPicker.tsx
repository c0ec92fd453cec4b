import { Image, View } from 'react-native';
import type { IconId } from '../../api/schema';
import classic from '../../assets/appIcons/classic.png';
import garnet from '../../assets/appIcons/garnet.png';
import gold from '../../assets/appIcons/gold.png';
import homeWhite from '../../assets/appIcons/homeWhite.png';
import nightGame from '../../assets/appIcons/nightGame.png';
import turf from '../../assets/appIcons/turf.png';
import { createThemedStyles, radii, spacing } from '../../styles';
import { Card, Grid } from '../ui';
import { AppearanceOption, LockMark, type AppearancePickerProps } from './AppearanceOption';

const ICON_SIZE = 72;

const appIcons = [
  { id: 'classic', name: 'Classic', image: classic, isFree: true },
  { id: 'homeWhite', name: 'Home white', image: homeWhite, isFree: true },
  { id: 'garnet', name: 'Garnet', image: garnet, isFree: true },
  { id: 'gold', name: 'Gold', image: gold, isFree: false },
  { id: 'nightGame', name: 'Night game', image: nightGame, isFree: false },
  { id: 'turf', name: 'Turf', image: turf, isFree: false },
] as const;

export function AppIconPicker({ value, isPremium, onChange }: AppearancePickerProps<IconId>) {
  const styles = useStyles();
  return (
    <Card>
      <Grid columnCount={3}>
        {appIcons.map(({ id, name, image, isFree }) => {
          const isLocked = !isFree && !isPremium;
          return (
            <AppearanceOption
              key={id}
              name={name}
              category="icon"
              isSelected={id === value}
              isLocked={isLocked}
              onSelect={() => onChange(id)}
            >
              <View style={[styles.outline, id === value && styles.selected]}>
                <Image source={image} style={styles.image} />
                {isLocked && (
                  <View style={styles.lock}>
                    <LockMark />
                  </View>
                )}
              </View>
            </AppearanceOption>
          );
        })}
      </Grid>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  outline: {
    padding: spacing.xxs,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.card + spacing.xs,
  },
  selected: { borderColor: colors.text },
  image: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  lock: {
    position: 'absolute',
    right: -spacing.xxs,
    bottom: -spacing.xxs,
    padding: spacing.xs + 1,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
}));
