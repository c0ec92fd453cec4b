import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { applyOpacity, useTheme } from '../../styles';
import { Text } from '../ui';

const SIZE = 160;
const STROKE_WIDTH = 14;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

export function ScoreRing({ score, maxScore }: { score: number; maxScore: number }) {
  const { colors } = useTheme();
  const circle = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
  return (
    <View accessible aria-label={`${score} of ${maxScore} correct`} style={styles.container}>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...circle} stroke={applyOpacity(colors.text, 0.14)} />
          {score > 0 && (
            <Circle
              {...circle}
              stroke={colors.violet}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * score) / maxScore, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <Text variant="hero" allowFontScaling={false}>
        {score}/{maxScore}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
