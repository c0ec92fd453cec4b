import type { ArcadeTile } from '../../api/schema';
import { Grid } from '../ui';
import { arcadeGames, sortByGameOrder } from './arcadeGames';
import { GameTile } from './GameTile';

/** One section's games in two columns. An odd one out takes the full width. */
export function GameGrid({ tiles, section }: { tiles: ArcadeTile[]; section: 'today' | 'compete' }) {
  const elements = sortByGameOrder(tiles)
    .filter(tile => arcadeGames[tile.kind].section === section)
    .map(tile => <GameTile key={tile.kind} tile={tile} />);
  const pairedCount = elements.length - (elements.length % 2);
  return (
    <>
      <Grid columnCount={2}>{elements.slice(0, pairedCount)}</Grid>
      {pairedCount < elements.length && <Grid columnCount={1}>{elements.slice(pairedCount)}</Grid>}
    </>
  );
}
