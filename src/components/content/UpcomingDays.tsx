import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState } from 'react';
import type { BankDay, BankName, BankOverview } from '../../api/schema';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button, IconTile, ListRow, RowGroup, SectionHeader } from '../ui';
import { BankItemRow } from './BankItemRow';
import { banks } from './banks';
import { DayPicker } from './DayPicker';

const COLLAPSED_ITEM_COUNT = 2;

function describeDay({ date, isDrawn, items }: BankDay): string {
  if (isDrawn) return 'Drawn and in play';
  if (items.length === 0) return 'Nothing to draw. Add more to the bank.';
  const scheduledCount = items.filter(item => item.scheduledOn === date).length;
  return scheduledCount > 0 ? `${scheduledCount} scheduled by staff` : 'Next up from the bank';
}

function BankDayGroup({ bank, day }: { bank: BankName; day: BankDay }) {
  const navigation = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { gameTitle, itemName, icon, color } = banks[bank];
  const visibleItems = isExpanded ? day.items : day.items.slice(0, COLLAPSED_ITEM_COUNT);
  return (
    <RowGroup>
      <ListRow
        title={gameTitle}
        subtitle={describeDay(day)}
        leading={<IconTile icon={icon} color={color} size={36} />}
        trailing={
          day.canSchedule && (
            <Button
              label="Add"
              aria-label={`Schedule a new ${itemName}`}
              icon={PlusIcon}
              variant="secondary"
              size="small"
              onPress={() => navigation.navigate('EditBankItem', { bank, scheduledOn: day.date })}
            />
          )
        }
      />
      {visibleItems.map(item => (
        <BankItemRow key={item.id} item={item} />
      ))}
      {day.items.length > COLLAPSED_ITEM_COUNT && (
        <Button
          label={isExpanded ? 'Show fewer' : `Show all ${day.items.length}`}
          variant="plain"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </RowGroup>
  );
}

export function UpcomingDays({ overviews }: { overviews: BankOverview[] }) {
  const [pickedDate, setPickedDate] = useState<string>();
  const dates = overviews[0]?.days.map(day => day.date) ?? [];
  const selectedDate = dates.find(date => date === pickedDate) ?? dates[0];
  return (
    <>
      <SectionHeader title="Next seven days" />
      <DayPicker dates={dates} value={selectedDate} onChange={setPickedDate} />
      {overviews.map(({ bank, days }) => {
        const day = days.find(({ date }) => date === selectedDate);
        return day && <BankDayGroup key={bank} bank={bank} day={day} />;
      })}
    </>
  );
}
