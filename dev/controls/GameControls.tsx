import { focusManager } from '@tanstack/react-query';
import { useState } from 'react';
import type { Game } from '../../src/api/schema';
import { describeGame } from '../../src/utils/gameFormat';
import { callDevRoute, useDevRoute } from '../devApi';

async function advanceGame(game: Game): Promise<void> {
  await callDevRoute('POST', `/dev/games/${game.id}/advance`);
  // The app does not poll a game long before its start, so an early kickoff needs a refetch.
  focusManager.onFocus();
}

export default function GameControls() {
  const games = useDevRoute<Game[]>('/dev/games') ?? [];
  const [selectedId, setSelectedId] = useState<string>();
  const game = games.find(({ id }) => id === selectedId) ?? games[0];
  if (!game) return null;
  return (
    <section>
      <h2>Game feed</h2>
      <select
        aria-label="Game to advance"
        value={game.id}
        onChange={event => setSelectedId(event.target.value)}
      >
        {games.map(option => (
          <option key={option.id} value={option.id}>
            {describeGame(option)}
          </option>
        ))}
      </select>
      {game.isOverridden ? (
        <p>Staff keep this score. Release the game to advance it.</p>
      ) : (
        <button onClick={() => advanceGame(game)}>Advance game</button>
      )}
    </section>
  );
}
