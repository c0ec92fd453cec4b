import type { ShowdownLobby } from '../../src/api/schema';
import type { Phone } from './Phone';
import type { TestServer, TestUser } from './TestServer';

interface Solution {
  options: string[];
  correctOptionIndex: number;
}

async function loadTodaysGame(server: TestServer) {
  const { gameId } = await server.sendAs<ShowdownLobby>({ handle: 'observer' }, 'GET', '/arcade/showdown');
  const solutions = await server.send<Solution[]>('GET', `/dev/arcade/${gameId}/answer`);
  return { matchPath: `/arcade/showdown/matches/${gameId}`, solutions };
}

function pickOptionIndex({ correctOptionIndex, options }: Solution, isCorrect: boolean): number {
  return (correctOptionIndex + (isCorrect ? 0 : 1)) % options.length;
}

export async function answerShowdown(phone: Phone, questionIndex: number, isCorrect: boolean): Promise<void> {
  const solution = (await loadTodaysGame(phone.server)).solutions[questionIndex];
  await phone.tap(solution.options[pickOptionIndex(solution, isCorrect)]);
}

/** Starts and answers the questions from `firstIndex` on. */
export async function playShowdown(phone: Phone, correctness: boolean[], firstIndex = 0): Promise<void> {
  for (const [offset, isCorrect] of correctness.entries()) {
    await phone.tap(/^(Start the clock|Next question)$/);
    await answerShowdown(phone, firstIndex + offset, isCorrect);
  }
}

/** Plays the user's match through the API, as a quick match unless they are paired already. */
export async function playShowdownAs(
  server: TestServer,
  user: TestUser,
  correctCount: number,
): Promise<void> {
  const { matchPath, solutions } = await loadTodaysGame(server);
  const { accessToken } = await server.issueTokens(user);
  await server.send('POST', `${matchPath}/quick-match`, undefined, accessToken);
  for (const [questionIndex, solution] of solutions.entries()) {
    const optionIndex = pickOptionIndex(solution, questionIndex < correctCount);
    await server.send('POST', `${matchPath}/timers`, { questionIndex }, accessToken);
    await server.send('POST', `${matchPath}/answers`, { questionIndex, optionIndex }, accessToken);
  }
}
