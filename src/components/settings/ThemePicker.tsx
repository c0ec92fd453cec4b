import { StyleSheet, View } from 'react-native';
import { radii, spacing, themes, useTheme, type ThemeId } from '../../styles';
import { Grid } from '../ui';
import { AppearanceOption, type AppearancePickerProps } from './AppearanceOption';

const themeIds = Object.keys(themes) as ThemeId[];

export function ThemePicker({ value, isPremium, onChange }: AppearancePickerProps<ThemeId>) {
  const currentColors = useTheme().colors;
  return (
    <Grid columnCount={themeIds.length}>
      {themeIds.map(id => {
        const { name, colors } = themes[id];
        const borderColor = id === value ? currentColors.text : currentColors.border;
        return (
          <AppearanceOption
            key={id}
            name={name}
            category="theme"
            isSelected={id === value}
            isLocked={id !== 'blackout' && !isPremium}
            onSelect={() => onChange(id)}
          >
            <View style={[styles.preview, { backgroundColor: colors.background, borderColor }]}>
              <View style={[styles.hero, { backgroundColor: colors.accent }]} />
              <View style={[styles.row, { backgroundColor: colors.border }]} />
              <View style={[styles.row, { backgroundColor: colors.border }]} />
            </View>
          </AppearanceOption>
        );
      })}
    </Grid>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: 'stretch',
    height: 112,
    gap: 6,
    padding: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.control,
  },
  hero: { flex: 2, borderRadius: radii.badge },
  row: { flex: 1, borderRadius: radii.badge },
});
