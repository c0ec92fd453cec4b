import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { useQueueCounts } from '../../hooks/moderation/useReports';
import { createThemedStyles, radii, spacing } from '../../styles';
import { formatNumber } from '../../utils/text';
import { Icon, Row, Text, Touchable } from '../ui';

const sections = [
  { id: 'reports', label: 'Reports', icon: FlagIcon, color: 'accent' },
  { id: 'listings', label: 'Listings', icon: TicketIcon, color: 'green' },
  { id: 'redemptions', label: 'Rewards', icon: GiftIcon, color: 'coin' },
] as const;

export type QueueSection = (typeof sections)[number]['id'];

export function QueueTabs({
  value,
  onChange,
}: {
  value: QueueSection;
  onChange(section: QueueSection): void;
}) {
  const styles = useStyles();
  const counts = useQueueCounts();
  return (
    <Row role="tablist" gap="sm" align="stretch">
      {sections.map(({ id, label, icon, color }) => {
        const count = counts[id];
        const isSelected = id === value;
        return (
          <Touchable
            key={id}
            role="tab"
            aria-selected={isSelected}
            aria-label={count === undefined ? label : `${label}, ${count} waiting`}
            onPress={() => onChange(id)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Row justify="space-between">
              <Text variant="score" color={isSelected ? 'inverseText' : 'text'} tabular>
                {count === undefined ? '–' : formatNumber(count)}
              </Text>
              <Icon source={icon} size={20} color={isSelected ? 'inverseText' : color} weight="fill" />
            </Row>
            <Text variant="captionStrong" color={isSelected ? 'inverseText' : 'muted'} numberOfLines={1}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tab: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.text },
}));
