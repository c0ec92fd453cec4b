import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import type { ArcadeGameKind } from '../../api/schema';
import { useArcadeOverview } from '../../hooks/arcade/useArcade';
import { useShareText } from '../../hooks/useShareText';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button, Column, Row } from '../ui';
import { arcadeGames, sortByGameOrder } from './arcadeGames';

interface ResultActionsProps {
  kind: ArcadeGameKind;
  /** Must not contain an answer. */
  shareMessage?: string;
}

/** The footer of a result: Share, and the way on to the next unplayed game. */
export function ResultActions({ kind, shareMessage }: ResultActionsProps) {
  const navigation = useAppNavigation();
  const shareText = useShareText();
  const tiles = sortByGameOrder(useArcadeOverview().data?.games ?? []);
  const nextTile = tiles.find(tile => tile.kind !== kind && tile.state === 'playable');
  const nextGame = nextTile && arcadeGames[nextTile.kind];

  return (
    <Row gap="sm">
      {shareMessage ? (
        <Button label="Share" icon={ExportIcon} variant="secondary" onPress={() => shareText(shareMessage)} />
      ) : null}
      <Column fill>
        {nextGame ? (
          <Button label={`Play ${nextGame.title}`} onPress={() => navigation.replace(nextGame.route)} />
        ) : (
          <Button label="See the leaderboard" onPress={() => navigation.replace('Leaderboard')} />
        )}
      </Column>
    </Row>
  );
}
