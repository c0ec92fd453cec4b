import type { Locator } from '@playwright/test';
import type { Game, PickemMatchup, PickemWeek, PredictionList, Team } from '../../src/api/schema';
import type { Phone } from './Phone';
import { expect, sampleUsers } from './test';
import type { TestServer } from './TestServer';

/** Returns the open matchups between ranked football teams. Their script ends with a home win. */
export async function listRankedMatchups(server: TestServer): Promise<PickemMatchup[]> {
  const { matchups } = await server.sendAs<PickemWeek>(sampleUsers.insider, 'GET', '/arcade/pickem');
  return matchups.filter(({ state, game }) => state === 'open' && game.sportId === 'football');
}

/** Finds a ranked team before its game. The rank tells it apart from the same school in another sport. */
export function getTeamOption(phone: Phone, team: Team): Locator {
  return phone.getControl(new RegExp(`^${team.name}, (your pick, )?#${team.rank} · ${team.record}$`));
}

export async function savePick(phone: Phone, option: Locator): Promise<void> {
  await option.click();
  await expect(option).toHaveAccessibleName(/your (pick|choice)/);
  await expect(phone.getText('Saving…')).toHaveCount(0);
}

export function getAnswerOption(phone: Phone, label: string): Locator {
  return phone.getControl(new RegExp(`^${label}(,|$)`));
}

export async function finishGame(server: TestServer, gameId: string): Promise<void> {
  let game: Game;
  do game = await server.send<Game>('POST', `/dev/games/${gameId}/advance`);
  while (game.status !== 'final');
  await server.runJobs();
}

/** Resolves the sample prediction that has the option. */
export async function resolvePrediction(server: TestServer, label: string): Promise<void> {
  const { items } = await server.sendAs<PredictionList>(sampleUsers.insider, 'GET', '/arcade/predictions');
  const [{ id, options, revision }] = items.filter(item => item.options.includes(label));
  const body = { optionIndex: options.indexOf(label), revision };
  await server.sendAs(sampleUsers.insider, 'PUT', `/managed-predictions/${id}/resolution`, body);
  await server.runJobs();
}
