import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { applyOpacity, radii, sizes, spacing, useTheme } from '../../styles';
import { Card, RowGroup } from './Card';
import { Column, Row } from './Layout';
import { usePulse } from './usePulse';

interface ContainerProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function repeatElement(count: number, element: ReactNode): ReactNode[] {
  return Array.from({ length: count }, (_, index) => <Fragment key={index}>{element}</Fragment>);
}

/** The root of a skeleton: one VoiceOver element and one animation for all the `Skeleton…` parts inside it. */
export function SkeletonGroup({ children, style }: ContainerProps) {
  return (
    <Animated.View accessible aria-label="Loading" style={[styles.group, style, usePulse(0.5)]}>
      {children}
    </Animated.View>
  );
}

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({ height, width, radius = radii.tile }: SkeletonProps) {
  // A translucent fill stays visible on a tinted screen.
  const backgroundColor = applyOpacity(useTheme().colors.text, 0.1);
  return <View style={{ height, width, borderRadius: radius, backgroundColor }} />;
}

export function SkeletonCircle({ size }: { size: number }) {
  return <Skeleton height={size} width={size} radius={radii.round} />;
}

/** One line of text for each of `widths`. */
export function SkeletonText({ widths, height = 12 }: { widths: DimensionValue[]; height?: number }) {
  return (
    <Column gap="sm">
      {widths.map((width, index) => (
        <Skeleton key={index} height={height} width={width} radius={radii.badge} />
      ))}
    </Column>
  );
}

/** A `SkeletonGroup` that starts with a picture as wide as the screen. */
export function SkeletonHeroGroup({ children }: { children: ReactNode }) {
  return (
    <SkeletonGroup style={styles.heroGroup}>
      <Skeleton height={220} radius={0} />
      <View style={styles.heroContent}>{children}</View>
    </SkeletonGroup>
  );
}

export function SkeletonHeading() {
  return (
    <View style={styles.heading}>
      <SkeletonText widths={['30%']} height={20} />
    </View>
  );
}

export function SkeletonCard({ children, style }: ContainerProps) {
  return <Card style={[styles.card, style]}>{children}</Card>;
}

/** A picture above the captions in `children`. */
export function SkeletonCoverCard({ coverHeight, children }: { coverHeight: number; children: ReactNode }) {
  return (
    <Card style={styles.coverCard}>
      <Skeleton height={coverHeight} radius={0} />
      <SkeletonCard>{children}</SkeletonCard>
    </Card>
  );
}

/** Equally wide copies of `children`, side by side. */
export function SkeletonColumns({ count, children }: { count: number; children: ReactNode }) {
  return <Row gap="sm">{repeatElement(count, <Column fill>{children}</Column>)}</Row>;
}

/** A centered figure or crest above its label. */
export function SkeletonFigure({ size, isRound = false }: { size: number; isRound?: boolean }) {
  return (
    <Column align="center" gap="sm">
      {isRound ? (
        <SkeletonCircle size={size} />
      ) : (
        <Skeleton height={size} width={size * 1.5} radius={radii.badge} />
      )}
      <Skeleton height={12} width={56} />
    </Column>
  );
}

const leadingShapes = {
  avatar: <SkeletonCircle size={36} />,
  tile: <Skeleton height={40} width={40} />,
  thumbnail: <Skeleton height={56} width={88} />,
  none: null,
};

const trailingShapes = {
  badge: <Skeleton height={20} width={48} radius={radii.badge} />,
  button: <Skeleton height={36} width={76} />,
  switch: <Skeleton height={30} width={50} radius={radii.round} />,
  none: null,
};

interface SkeletonRowProps {
  leading?: keyof typeof leadingShapes;
  trailing?: keyof typeof trailingShapes;
}

/** A title and a subtitle between two optional shapes. */
export function SkeletonRow({ leading = 'avatar', trailing = 'none' }: SkeletonRowProps) {
  return (
    <Row gap="md">
      {leadingShapes[leading]}
      <Column fill gap="sm">
        <Skeleton height={12} width="50%" />
        <Skeleton height={10} width="80%" />
      </Column>
      {trailingShapes[trailing]}
    </Row>
  );
}

type SkeletonRowsProps = SkeletonRowProps & { count?: number };

export function SkeletonRows({ count = 8, ...rowProps }: SkeletonRowsProps) {
  return (
    <RowGroup>
      {repeatElement(
        count,
        <View style={styles.groupedRow}>
          <SkeletonRow {...rowProps} />
        </View>,
      )}
    </RowGroup>
  );
}

export function SkeletonStats({ count = 3 }: { count?: number }) {
  return (
    <Card>
      <SkeletonColumns count={count}>
        <SkeletonFigure size={24} />
      </SkeletonColumns>
    </Card>
  );
}

export function SkeletonChips() {
  return <Row gap="sm">{repeatElement(3, <Skeleton height={34} width={92} radius={radii.round} />)}</Row>;
}

export function SkeletonSegments() {
  return <Skeleton height={40} radius={radii.round} />;
}

export function SkeletonButtons({ count }: { count: number }) {
  return (
    <SkeletonColumns count={count}>
      <Skeleton height={36} />
    </SkeletonColumns>
  );
}

function SkeletonField({ height }: { height: number }) {
  return (
    <Column gap="sm" style={styles.heading}>
      <Skeleton height={12} width={72} />
      <Card style={{ height, borderRadius: radii.control }}>
        <SkeletonText widths={['55%']} height={18} />
      </Card>
    </Column>
  );
}

/** The skeleton of a screen that is one card of rows. */
export function ListSkeleton(props: SkeletonRowsProps) {
  return (
    <SkeletonGroup>
      <SkeletonRows {...props} />
    </SkeletonGroup>
  );
}

/** The skeleton of a staff list whose cards each end in `buttonCount` buttons. */
export function ActionCardsSkeleton({
  buttonCount,
  ...rowProps
}: SkeletonRowProps & { buttonCount: number }) {
  return (
    <SkeletonGroup>
      {repeatElement(
        4,
        <SkeletonCard>
          <SkeletonRow {...rowProps} />
          <SkeletonText widths={['100%', '65%']} />
          <SkeletonButtons count={buttonCount} />
        </SkeletonCard>,
      )}
    </SkeletonGroup>
  );
}

const FIELD_HEIGHTS = { line: sizes.button, paragraph: 108 };

export function FormSkeleton({ fields }: { fields: (keyof typeof FIELD_HEIGHTS | 'chips')[] }) {
  return (
    <SkeletonGroup>
      {fields.map((field, index) =>
        field === 'chips' ? (
          <SkeletonChips key={index} />
        ) : (
          <SkeletonField key={index} height={FIELD_HEIGHTS[field]} />
        ),
      )}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  // Clipping keeps a skeleton that is taller than a non-scrolling screen off that screen's footer.
  group: { flexShrink: 1, gap: spacing.md, overflow: 'hidden' },
  heroGroup: { marginHorizontal: -spacing.gutter },
  heroContent: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  heading: { paddingTop: spacing.xs },
  card: { gap: spacing.md },
  coverCard: { padding: 0 },
  groupedRow: { paddingVertical: spacing.md },
});
