import { StyleSheet, View } from 'react-native';
import { fixedColors, radii, spacing } from '../../styles';
import { formatPlaybackTime } from '../../utils/formatPlaybackTime';
import { Text } from '../ui';

/** A clip's length, in the bottom left corner of its parent. */
export function DurationBadge({ seconds }: { seconds: number }) {
  return (
    <View style={styles.badge}>
      <Text variant="badge" color="onDark" tabular>
        {formatPlaybackTime(seconds)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.badge,
    backgroundColor: fixedColors.scrim,
  },
});
