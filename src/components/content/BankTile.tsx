import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { StyleSheet } from 'react-native';
import type { BankOverview } from '../../api/schema';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { mixColors, spacing, useTheme } from '../../styles';
import { formatCount, formatNumber } from '../../utils/text';
import { Card, Column, Icon, Row, Text } from '../ui';
import { banks } from './banks';

const LOW_SUPPLY_DAY_COUNT = 7;

export function BankTile({ overview: { bank, unusedDayCount } }: { overview: BankOverview }) {
  const navigation = useAppNavigation();
  const { colors, fills } = useTheme();
  const { title, icon, color } = banks[bank];
  return (
    <Card
      aria-label={`${title}, ${formatCount(unusedDayCount, 'unused day')} left`}
      onPress={() => navigation.navigate('ContentBank', { bank })}
      style={[styles.tile, { backgroundColor: mixColors(colors.surface, fills[color], 0.14) }]}
    >
      <Row justify="space-between">
        <Icon source={icon} size={28} color={color} weight="duotone" />
        <Icon source={CaretRightIcon} size={14} color="muted" weight="bold" />
      </Row>
      <Column>
        <Text variant="captionStrong" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
        <Text
          variant="display"
          color={unusedDayCount < LOW_SUPPLY_DAY_COUNT ? 'warning' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
          tabular
        >
          {formatNumber(unusedDayCount)}
        </Text>
        <Text variant="caption" color="muted">
          {unusedDayCount === 1 ? 'day left' : 'days left'}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: spacing.sm, padding: spacing.md },
});
