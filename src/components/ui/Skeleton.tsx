import Animated from 'react-native-reanimated';
import { View, type DimensionValue } from 'react-native';
import { applyOpacity, radii, spacing, useTheme } from '../../styles';
import { RowGroup } from './Card';
import { Column, Row } from './Layout';
import { usePulse } from './usePulse';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({ height, width, radius = radii.card }: SkeletonProps) {
  // A translucent fill stays visible on a tinted screen.
  const backgroundColor = applyOpacity(useTheme().colors.text, 0.1);
  return <Animated.View style={[{ height, width, borderRadius: radius, backgroundColor }, usePulse(0.5)]} />;
}

/** Stacked blocks of the given heights. A nested array is a row of equally wide blocks. */
export function SkeletonBlocks({ heights }: { heights: (number | number[])[] }) {
  return (
    <Column gap="md" accessible aria-label="Loading">
      {heights.map((rowHeights, rowIndex) => (
        <Row key={rowIndex} gap="md" align="flex-end">
          {[rowHeights].flat().map((height, index) => (
            <Column key={index} fill>
              <Skeleton height={height} />
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}

/** A card of list rows, each with an avatar and two lines. */
export function SkeletonRows({ count = 6 }: { count?: number }) {
  return (
    <View accessible aria-label="Loading">
      <RowGroup>
        {Array.from({ length: count }, (_, index) => (
          <Row key={index} gap="md" style={{ paddingVertical: spacing.md }}>
            <Skeleton height={36} width={36} radius={radii.round} />
            <Column fill gap="sm">
              <Skeleton height={12} width="45%" />
              <Skeleton height={10} width="75%" />
            </Column>
          </Row>
        ))}
      </RowGroup>
    </View>
  );
}
