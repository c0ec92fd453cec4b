import { useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';
import type { PlayerStatistic } from '../../api/schema';
import { mixColors, radii, spacing, textVariants, useTheme } from '../../styles';
import { Card } from '../ui';
import { scaleBars } from './scaleBars';

const VALUE_LABEL_HEIGHT = 24;
const PLOT_HEIGHT = 100;
const CHART_HEIGHT = 150;
const MAX_BAR_WIDTH = 58;

/** One bar for each season, with the latest one highlighted. */
export function SeasonChart({ seasons, statistic }: { seasons: string[]; statistic: PlayerStatistic }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const { label, values } = statistic;
  const columnWidth = width / seasons.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * 0.7);
  const bars = scaleBars(
    values.map(({ value = 0 }) => value),
    PLOT_HEIGHT,
  );
  const description = values.map(({ text }, index) => `${seasons[index]}: ${text}`).join(', ');

  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={`${label} by season. ${description}`}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        <Svg width="100%" height={CHART_HEIGHT}>
          {width > 0 &&
            bars.map(({ top, height }, index) => {
              const centerX = columnWidth * (index + 0.5);
              const isLatest = index === bars.length - 1;
              return (
                <G key={seasons[index]}>
                  <Rect
                    x={centerX - barWidth / 2}
                    y={VALUE_LABEL_HEIGHT + top}
                    width={barWidth}
                    height={height}
                    rx={Math.min(radii.badge, height / 2)}
                    fill={isLatest ? colors.accent : mixColors(colors.surface, colors.text, 0.2)}
                  />
                  <SvgText
                    x={centerX}
                    y={VALUE_LABEL_HEIGHT + top - spacing.sm}
                    textAnchor="middle"
                    fontFamily={textVariants.bodyStrong.fontFamily}
                    fontSize={textVariants.bodyStrong.fontSize}
                    fill={colors.text}
                  >
                    {values[index]?.text}
                  </SvgText>
                  <SvgText
                    x={centerX}
                    y={CHART_HEIGHT - spacing.xs}
                    textAnchor="middle"
                    fontFamily={textVariants.caption.fontFamily}
                    fontSize={textVariants.caption.fontSize}
                    fill={colors.muted}
                  >
                    {seasons[index]}
                  </SvgText>
                </G>
              );
            })}
        </Svg>
      </View>
    </Card>
  );
}
