import type { NamePlayerCandidate, NamePlayerGame, WordGame } from '../../src/api/schema';
import type { Phone } from './Phone';
import { expect } from './test';
import type { TestServer } from './TestServer';

const observer = { handle: 'observer' };

/** Dictionary words that are not in the word bank. */
export const wrongWords = ['RAISE', 'CLOTH', 'MONEY', 'BREAD', 'LEMON', 'TULIP'];

export async function getWordAnswer(server: TestServer): Promise<string> {
  const { id } = await server.sendAs<WordGame>(observer, 'GET', '/arcade/word');
  return (await server.send<{ word: string }>('GET', `/dev/arcade/${id}/answer`)).word;
}

export async function typeWord(phone: Phone, word: string): Promise<void> {
  for (const letter of word) await phone.getByLabel(new RegExp(`^${letter}(,|$)`)).click();
}

/** Submits each word, starting in row `firstRowIndex`, and waits for its evaluation or the result. */
export async function guessWords(phone: Phone, words: string[], firstRowIndex = 0): Promise<void> {
  for (const [offset, word] of words.entries()) {
    await typeWord(phone, word);
    await phone.tap('Enter');
    await expect(
      phone.getByLabel(new RegExp(`^Guess ${firstRowIndex + offset + 1}, letter 5: ., |^The word is`)),
    ).toBeVisible();
  }
}

export async function getPlayerAnswer(server: TestServer) {
  const { id, candidates } = await server.sendAs<NamePlayerGame>(observer, 'GET', '/arcade/nameplayer');
  const { player } = await server.send<{ player: NamePlayerCandidate }>('GET', `/dev/arcade/${id}/answer`);
  return {
    answer: player,
    wrongPlayers: candidates.filter(candidate => candidate.id !== player.id).slice(0, 3),
  };
}

export async function selectPlayer(
  phone: Phone,
  player: NamePlayerCandidate,
  searchText = player.name,
): Promise<void> {
  await phone.getByLabel('Search the rosters').fill(searchText);
  await phone.tap(`${player.name}, ${player.sportName}`, 'radio');
}

export async function guessPlayers(phone: Phone, players: NamePlayerCandidate[]): Promise<void> {
  for (const player of players) {
    await selectPlayer(phone, player);
    await phone.tap(`Guess ${player.name}`);
    await expect(phone.getControl(`Guess ${player.name}`)).toBeHidden();
  }
}

/** Moves the server's clock past midnight just before the next guess reaches it. */
export async function lockBeforeNextGuess({ page, server }: Phone): Promise<void> {
  await page.route(
    '**/guesses',
    route => server.setTime('2026-10-17T00:00:05-04:00').then(() => route.continue()),
    { times: 1 },
  );
}
