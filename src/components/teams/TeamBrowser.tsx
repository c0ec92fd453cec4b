import { StrategyIcon } from 'phosphor-react-native/src/icons/Strategy';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { useState } from 'react';
import type { Roster, Sport } from '../../api/schema';
import { usePrefetchRosters, useRoster } from '../../hooks/teams/useRoster';
import { buildSportOptions } from '../sports/sportOptions';
import { ChipPicker, EmptyState, ListSkeleton, QueryView, SegmentedControl } from '../ui';
import { DepthChart } from './DepthChart';
import { RosterList } from './RosterList';

const sectionOptions = [
  { value: 'roster', label: 'Roster' },
  { value: 'depthChart', label: 'Depth chart' },
] as const;

type Section = (typeof sectionOptions)[number]['value'];

export function TeamBrowser({ sports }: { sports: Sport[] }) {
  const [sportId, setSportId] = useState(sports[0]?.id ?? '');
  const [section, setSection] = useState<Section>('roster');
  const rosterQuery = useRoster(sportId);
  usePrefetchRosters(sports);

  function renderSection(roster: Roster) {
    if (roster.players.length === 0) {
      return (
        <EmptyState
          icon={UsersThreeIcon}
          title="No roster yet"
          message="It will be here as soon as the team announces it."
          action={{
            label: 'Check again',
            requiresNetwork: true,
            busy: rosterQuery.isFetching,
            onPress: rosterQuery.refetch,
          }}
        />
      );
    }
    if (section === 'roster') return <RosterList players={roster.players} onRefresh={rosterQuery.refetch} />;
    if (roster.depthChart.length > 0) return <DepthChart roster={roster} onRefresh={rosterQuery.refetch} />;
    return (
      <EmptyState
        icon={StrategyIcon}
        title="No depth chart yet"
        message="The coaches haven't named their starters."
        action={{ label: 'See the roster', onPress: () => setSection('roster') }}
      />
    );
  }

  return (
    <>
      <ChipPicker options={buildSportOptions(sports)} value={sportId} onChange={setSportId} />
      <SegmentedControl options={sectionOptions} value={section} onChange={setSection} />
      <QueryView key={sportId} query={rosterQuery} skeleton={<ListSkeleton leading="tile" />}>
        {renderSection}
      </QueryView>
    </>
  );
}
