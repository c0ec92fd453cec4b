import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { applyOpacity, createThemedStyles, radii } from '../../styles';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { usePulse } from './usePulse';

export function LiveIndicator({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <Row gap="xs">
      <Column align="center" justify="center">
        <Animated.View style={[styles.halo, usePulse(0.1)]} />
        <View style={styles.dot} />
      </Column>
      <Text variant="captionStrong" color="success" tabular>
        {label}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles(({ fills }) => ({
  halo: {
    width: 13,
    height: 13,
    borderRadius: radii.round,
    backgroundColor: applyOpacity(fills.success, 0.3),
  },
  dot: {
    position: 'absolute',
    width: 7,
    height: 7,
    borderRadius: radii.round,
    backgroundColor: fills.success,
  },
}));
