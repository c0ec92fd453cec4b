import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { applyOpacity, sizes, useTheme } from '../../styles';
import { formatPlaybackTime } from '../../utils/formatPlaybackTime';
import { Row, Text } from '../ui';

interface SeekSliderProps {
  positionSeconds: number;
  durationSeconds: number;
  onSeek(seconds: number): void;
}

/** A slider between the elapsed and total time. It fills its row. */
export function SeekSlider({ positionSeconds, durationSeconds, onSeek }: SeekSliderProps) {
  const { colors } = useTheme();
  const [draggedSeconds, setDraggedSeconds] = useState<number>();
  const shownSeconds = draggedSeconds ?? positionSeconds;
  return (
    <Row fill gap="sm">
      <Text variant="badge" tabular>
        {formatPlaybackTime(shownSeconds)}
      </Text>
      <Slider
        accessibilityLabel="Playback position"
        value={shownSeconds}
        maximumValue={Math.max(1, durationSeconds)}
        disabled={durationSeconds === 0}
        tapToSeek
        thumbSize={14}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={applyOpacity(colors.text, 0.3)}
        thumbTintColor={colors.text}
        onSlidingStart={setDraggedSeconds}
        onValueChange={seconds => setDraggedSeconds(current => (current === undefined ? current : seconds))}
        onSlidingComplete={seconds => {
          setDraggedSeconds(undefined);
          onSeek(seconds);
        }}
        style={styles.slider}
      />
      <Text variant="badge" tabular>
        {formatPlaybackTime(durationSeconds)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: sizes.touchTarget },
});
