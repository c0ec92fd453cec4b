import { FootballIcon } from 'phosphor-react-native/src/icons/Football';
import type { GameStatus } from '../../src/api/schema';
import { Crest } from '../../src/components/gameDay/Crest';
import { Icon } from '../../src/components/ui';
import type { ActivityTeam } from '../../src/platform';
import { downLabels, gameStatusLabels } from '../../src/utils/gameFormat';
import { openedPath, type Activity } from './lockScreen';

function TeamColumn({ team }: { team: ActivityTeam }) {
  return (
    <div className="team">
      <Crest team={team} size={38} />
      <span>{team.name}</span>
    </div>
  );
}

/** Draws an activity as ios/GameActivity/Views/LockScreenView.swift does. */
export function FakeActivityCard({ activity }: { activity: Activity }) {
  const { awayTeam, homeTeam, gameId } = activity;
  const { status, awayScore, homeScore, period, clock, down, distance, possession, broadcast } =
    activity.state;
  const isLive = status === 'live';
  const clockText = isLive ? [period, clock].filter(Boolean).join(' · ') : '';
  return (
    <button
      className="activity"
      aria-label={`Live Activity: ${awayTeam.name} ${awayScore}, ${homeTeam.name} ${homeScore}`}
      style={{
        background: `linear-gradient(90deg, ${awayTeam.color}66, #0000, #0000, ${homeTeam.color}66), #000`,
      }}
      onClick={() => openedPath.setValue(`games/${gameId}`)}
    >
      <TeamColumn team={awayTeam} />
      <div>
        <div className="score">
          <span className={awayScore < homeScore ? 'muted' : undefined}>{awayScore}</span>
          <span className="muted"> – </span>
          <span className={homeScore < awayScore ? 'muted' : undefined}>{homeScore}</span>
        </div>
        <div className={isLive ? 'live' : 'muted'}>{clockText || gameStatusLabels[status as GameStatus]}</div>
      </div>
      <TeamColumn team={homeTeam} />
      {isLive && (
        <div className="situation">
          {down ? (
            <>
              <Icon source={FootballIcon} size={15} weight="fill" />
              <span>{`${downLabels[down - 1]} & ${distance || 'Goal'}`}</span>
            </>
          ) : null}
          {possession && <span className="possession">{activity[`${possession}Team`].name} ball</span>}
          {broadcast && <span className="broadcast">{broadcast}</span>}
        </div>
      )}
    </button>
  );
}
