import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { StyleSheet } from 'react-native';
import type { BankItem } from '../../api/schema';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../styles';
import { formatDate } from '../../utils/time';
import { Badge, Column, Icon, Row, Text, Touchable } from '../ui';

function describeItem({ category, options, correctOptionIndex, note }: BankItem): string {
  if (correctOptionIndex !== undefined) return `${category} · ${options[correctOptionIndex]}`;
  return note ?? options.join(' · ');
}

/** Opens the item's editor. */
export function BankItemRow({ item, showsLastUse = false }: { item: BankItem; showsLastUse?: boolean }) {
  const navigation = useAppNavigation();
  const { text, scheduledOn, lastUsedOn } = item;
  return (
    <Touchable onPress={() => navigation.navigate('EditBankItem', { bank: item.bank, item })}>
      <Row gap="md" style={styles.row}>
        <Column fill gap="xs" align="flex-start">
          <Text variant={item.bank === 'words' ? 'section' : 'body'}>{text}</Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {describeItem(item)}
          </Text>
          {scheduledOn ? (
            <Badge
              label={`Scheduled for ${formatDate(scheduledOn, 'weekdayMonthDay')}`}
              color="blue"
              icon={CalendarCheckIcon}
            />
          ) : null}
          {showsLastUse && lastUsedOn ? <Badge label={`Used ${formatDate(lastUsedOn, 'monthDay')}`} /> : null}
        </Column>
        <Icon source={CaretRightIcon} size={16} color="muted" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
