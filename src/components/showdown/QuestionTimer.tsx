import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useClock } from '../../hooks/useClock';
import { usePlatform } from '../../platform';
import { applyOpacity, useTheme } from '../../styles';
import { formatCount } from '../../utils/text';
import { SECOND_MS } from '../../utils/time';
import { Text } from '../ui';

export const TIMER_SIZE = 60;
const TIMER_TICK_MS = 100;
const STROKE_WIDTH = 5;
const RADIUS = (TIMER_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const WARNING_SECONDS = 5;

/** `deadlineMs` is on the phone's clock. */
export function QuestionTimer({ deadlineMs, timeLimitMs }: { deadlineMs: number; timeLimitMs: number }) {
  const { colors } = useTheme();
  const { triggerHaptic } = usePlatform();
  const tickCount = useClock(
    () => Math.max(0, Math.ceil((deadlineMs - Date.now()) / TIMER_TICK_MS)),
    TIMER_TICK_MS,
  );
  const remainingMs = tickCount * TIMER_TICK_MS;
  const remainingSeconds = Math.ceil(remainingMs / SECOND_MS);
  const label = `${formatCount(remainingSeconds, 'second')} left`;
  const color = remainingSeconds > WARNING_SECONDS ? 'text' : 'danger';

  useEffect(() => {
    if (remainingSeconds > 0 && remainingSeconds <= WARNING_SECONDS) triggerHaptic('selection');
    if (remainingSeconds === WARNING_SECONDS) AccessibilityInfo.announceForAccessibility(label);
  }, [remainingSeconds, label, triggerHaptic]);

  const circle = {
    cx: TIMER_SIZE / 2,
    cy: TIMER_SIZE / 2,
    r: RADIUS,
    strokeWidth: STROKE_WIDTH,
    fill: 'none',
  };
  return (
    <View accessible role="timer" aria-label={label} style={styles.container}>
      <View style={styles.ring}>
        <Svg width={TIMER_SIZE} height={TIMER_SIZE}>
          <Circle {...circle} stroke={applyOpacity(colors.text, 0.16)} />
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeDasharray={[(CIRCUMFERENCE * remainingMs) / timeLimitMs, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <Text variant="score" color={color} tabular allowFontScaling={false}>
        {remainingSeconds}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: TIMER_SIZE, height: TIMER_SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
