import { useState } from 'react';
import type { PlayerStatTable } from '../../api/schema';
import { ChipPicker } from '../ui';
import { SeasonChart } from './SeasonChart';
import { StatTable } from './StatTable';

/** One category of statistics: a chart of the chosen one, above the table of them all. */
export function StatSection({ table }: { table: PlayerStatTable }) {
  const [statisticId, setStatisticId] = useState(table.featuredStatisticId);
  const chartedStatistics = [
    ...table.statistics.filter(({ id }) => id === table.featuredStatisticId),
    ...table.statistics.filter(({ id }) => id !== table.featuredStatisticId && id !== 'games_played'),
  ];
  const statistic = chartedStatistics.find(({ id }) => id === statisticId) ?? chartedStatistics[0];
  return (
    <>
      <ChipPicker
        options={chartedStatistics.map(({ id, label }) => ({ value: id, label }))}
        value={statistic?.id}
        onChange={setStatisticId}
      />
      {statistic && <SeasonChart seasons={table.seasons} statistic={statistic} />}
      <StatTable table={table} />
    </>
  );
}
