import type { RecruitingSummary } from '../../api/schema';
import { StatGroup } from '../ui';

export function ClassSummary({ summary }: { summary: RecruitingSummary }) {
  return (
    <StatGroup
      stats={[
        { label: 'Commits', value: summary.commitCount },
        { label: 'Average stars', value: summary.averageCommitStars?.toFixed(1) ?? '–' },
        { label: 'Undecided', value: summary.openCount },
      ]}
    />
  );
}
