import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { createThemedStyles, radii, spacing } from '../../styles';
import { usePulse } from '../ui/usePulse';

const DOT_OPACITIES = [1, 0.7, 0.4];

export function TypingIndicator() {
  const styles = useStyles();
  return (
    <View accessible aria-label="Redcrest is typing" aria-busy style={styles.bubble}>
      <Animated.View style={[styles.dots, usePulse(0.3)]}>
        {DOT_OPACITIES.map(opacity => (
          <View key={opacity} style={[styles.dot, { opacity }]} />
        ))}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    alignSelf: 'flex-start',
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.raised,
  },
  dots: { flexDirection: 'row', gap: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: radii.round, backgroundColor: colors.text },
}));
