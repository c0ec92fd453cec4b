import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { applyOpacity, createThemedStyles, radii, spacing } from '../../styles';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?(): void;
  /** Sets the card off from a sheet or another card. */
  raised?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, raised, style, ...props }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, raised && styles.raised, style];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a divider between each two. */
export function RowGroup({ children, raised, style }: Pick<CardProps, 'children' | 'raised' | 'style'>) {
  return (
    <Card raised={raised} style={[useStyles().group, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row of a virtualized list that looks like a `RowGroup`. */
export function RowGroupItem({
  index,
  count,
  children,
}: {
  index: number;
  count: number;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.item, index === 0 && styles.firstItem, index === count - 1 && styles.lastItem]}>
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    padding: spacing.lg,
    overflow: 'hidden',
  },
  raised: { backgroundColor: isDark ? colors.raised : colors.background },
  divider: { height: 1, backgroundColor: applyOpacity(colors.text, 0.09) },
  group: { paddingVertical: 0 },
  item: { backgroundColor: colors.surface, paddingHorizontal: spacing.lg },
  firstItem: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastItem: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
