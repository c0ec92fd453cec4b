import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { useState, type ComponentType } from 'react';
import type { Game, Reply } from '../../api/schema';
import { GameThread } from '../../components/community/GameThread';
import { ReplyComposer } from '../../components/community/ReplyComposer';
import { GameBackdrop } from '../../components/gameDay/GameBackdrop';
import { GameSituationRow } from '../../components/gameDay/GameSituationRow';
import { GameSkeleton } from '../../components/gameDay/GameSkeletons';
import { Scoreboard } from '../../components/gameDay/Scoreboard';
import { ScorekeepingRow } from '../../components/gameDay/ScorekeepingRow';
import { StandingsPanel } from '../../components/gameDay/StandingsPanel';
import { WeatherPanel } from '../../components/gameDay/WeatherPanel';
import { FollowRow } from '../../components/push/FollowRow';
import { HeaderIcons, IconButton, QueryView, RowGroup, Screen, SegmentedControl } from '../../components/ui';
import { useReplyComposer } from '../../hooks/community/useReplyComposer';
import { useGame, useRefreshGamePage } from '../../hooks/gameDay/useGame';
import { useProfile } from '../../hooks/profile/useProfile';
import { useSportName } from '../../hooks/sports/useSports';
import { useShareText } from '../../hooks/useShareText';
import type { ScreenProps } from '../../navigation/types';
import { describeGame } from '../../utils/gameFormat';

interface GameSegment {
  label: string;
  Panel: ComponentType<{ game: Game; onQuote(reply: Reply): void }>;
}

const segments: [GameSegment, ...GameSegment[]] = [
  { label: 'Game thread', Panel: GameThread },
  { label: 'Standings', Panel: StandingsPanel },
  { label: 'Weather', Panel: WeatherPanel },
];
const segmentOptions = segments.map(segment => ({ value: segment.label, label: segment.label }));

export function GameScreen({ route }: ScreenProps<'Game'>) {
  const shareText = useShareText();
  const isStaff = useProfile().role !== 'fan';
  const query = useGame(route.params.gameId);
  const loadedGame = query.data;
  const sportName = useSportName(loadedGame?.sportId);
  const [selectedLabel, setSelectedLabel] = useState(route.params.segment);
  const { label, Panel } = segments.find(segment => segment.label === selectedLabel) ?? segments[0];
  const composer = useReplyComposer({ gameId: route.params.gameId });

  return (
    <Screen
      title={sportName}
      headerRight={
        loadedGame && (
          <HeaderIcons>
            <IconButton
              icon={ExportIcon}
              label="Share this game"
              onPress={() => shareText(`${describeGame(loadedGame)}. Follow along on Redcrest.`)}
            />
          </HeaderIcons>
        )
      }
      backdrop={loadedGame && <GameBackdrop game={loadedGame} />}
      footer={
        loadedGame &&
        Panel === GameThread && <ReplyComposer composer={composer} placeholder="Join the game thread" />
      }
      onRefresh={useRefreshGamePage()}
    >
      <QueryView query={query} skeleton={<GameSkeleton />}>
        {game => (
          <>
            <Scoreboard game={game} />
            <RowGroup>
              <GameSituationRow game={game} />
              {(game.status === 'scheduled' || game.status === 'live') && <FollowRow game={game} />}
              {isStaff && <ScorekeepingRow game={game} />}
            </RowGroup>
            <SegmentedControl options={segmentOptions} value={label} onChange={setSelectedLabel} />
            <Panel game={game} onQuote={composer.quoteReply} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
