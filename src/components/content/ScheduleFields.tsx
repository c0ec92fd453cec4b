import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { useController, type Control } from 'react-hook-form';
import type { BankItemFormValues } from '../../hooks/content/useBankItemForm';
import { getServerTime } from '../../utils/serverClock';
import { formatDate } from '../../utils/time';
import { DateRow, RowGroup, SwitchRow } from '../ui';

export function ScheduleFields({ control }: { control: Control<BankItemFormValues> }) {
  const { value: isScheduled, onChange: setIsScheduled } = useController({
    control,
    name: 'isScheduled',
  }).field;
  const { value: scheduledOn, onChange: setScheduledOn } = useController({
    control,
    name: 'scheduledOn',
  }).field;
  return (
    <RowGroup>
      <SwitchRow
        title="Schedule for a day"
        subtitle={isScheduled ? "It's held back until then." : "Otherwise it's drawn in its turn."}
        value={isScheduled}
        onChange={setIsScheduled}
      />
      {isScheduled && (
        <DateRow
          title="Day"
          mode="date"
          value={parseISO(scheduledOn)}
          minimumDate={startOfDay(getServerTime())}
          onChange={date => setScheduledOn(formatDate(date, 'isoDate'))}
        />
      )}
    </RowGroup>
  );
}
