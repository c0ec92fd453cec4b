import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { Fragment } from 'react';
import type { PlayerDetail } from '../../api/schema';
import { IconTile, ListRow, RowGroup, SectionHeader, StatGroup } from '../ui';
import { StatSection } from './StatSection';

export function PlayerStats({ detail }: { detail: PlayerDetail }) {
  const { highlights, statTables } = detail;
  if (statTables.length === 0) {
    return (
      <RowGroup>
        <ListRow
          title="No stats yet"
          subtitle="Check back after their first game."
          leading={<IconTile icon={ChartBarIcon} color="accent" />}
        />
      </RowGroup>
    );
  }
  return (
    <>
      <StatGroup stats={highlights} />
      {statTables.map(table => (
        <Fragment key={table.category}>
          {statTables.length > 1 && <SectionHeader title={table.category} />}
          <StatSection table={table} />
        </Fragment>
      ))}
    </>
  );
}
