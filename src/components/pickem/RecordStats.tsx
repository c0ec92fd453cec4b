import type { PickRecord } from '../../api/schema';
import { formatNumber } from '../../utils/text';
import { StatGroup } from '../ui';
import { formatAccuracy, formatPickRecord } from './pickemFormat';

export function RecordStats({ record }: { record: PickRecord }) {
  return (
    <StatGroup
      stats={[
        { label: 'Picks', value: formatNumber(record.pickCount) },
        { label: 'Record', value: formatPickRecord(record) },
        { label: 'Right', value: formatAccuracy(record) },
        { label: 'Coins', value: formatNumber(record.coins) },
      ]}
    />
  );
}
