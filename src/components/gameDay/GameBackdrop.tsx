import { StyleSheet, View } from 'react-native';
import type { Game } from '../../api/schema';
import { applyOpacity, getContrastRatio, mixColors, useTheme } from '../../styles';
import { Gradient } from '../ui';

const MIN_TEXT_CONTRAST = 4.5;

/** Each team's color behind its side of the scoreboard. */
export function GameBackdrop({ game }: { game: Game }) {
  const { colors, isDark } = useTheme();

  function getTint(teamColor: string): string {
    const tint = mixColors(colors.background, teamColor, isDark ? 0.66 : 0.36);
    return getContrastRatio(tint, colors.text) >= MIN_TEXT_CONTRAST
      ? tint
      : mixColors(colors.background, teamColor, 0.3);
  }

  return (
    <View style={styles.backdrop}>
      <Gradient
        direction="right"
        colors={[getTint(game.away.color), colors.surface, getTint(game.home.color)]}
      />
      <Gradient colors={[applyOpacity(colors.background, 0), colors.background]} locations={[0.4, 1]} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: 340 },
});
