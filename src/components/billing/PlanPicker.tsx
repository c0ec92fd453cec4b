import type { Product } from '../../platform';
import { createThemedStyles, getHighlightColor, radii, spacing } from '../../styles';
import { Badge, Grid, Row, Text, Touchable } from '../ui';
import { getYearlySavingPercent, planLabels } from './plans';

interface PlanPickerProps {
  products: Product[];
  selectedId: string | undefined;
  disabled: boolean;
  onSelect(productId: string): void;
}

export function PlanPicker({ products, selectedId, disabled, onSelect }: PlanPickerProps) {
  const styles = useStyles();
  const savingPercent = getYearlySavingPercent(products);
  return (
    <Grid columnCount={products.length}>
      {products.map(({ id, period, displayPrice }) => (
        <Touchable
          key={id}
          role="radio"
          aria-checked={id === selectedId}
          disabled={disabled}
          onPress={() => onSelect(id)}
          style={[styles.plan, id === selectedId && styles.selected]}
        >
          <Row justify="space-between" wrap>
            <Text variant="bodyStrong">{planLabels[period].name}</Text>
            {period === 'yearly' && savingPercent > 0 && (
              <Badge label={`Save ${savingPercent}%`} color="coin" />
            )}
          </Row>
          <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {displayPrice}
          </Text>
          <Text variant="caption" color="muted">
            per {planLabels[period].unit}
          </Text>
        </Touchable>
      ))}
    </Grid>
  );
}

const useStyles = createThemedStyles(theme => ({
  plan: {
    flexGrow: 1,
    gap: spacing.xxs,
    padding: spacing.md + spacing.xxs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  selected: { borderColor: theme.fills.coin, backgroundColor: getHighlightColor(theme, 'coin') },
}));
