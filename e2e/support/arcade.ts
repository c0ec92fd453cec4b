import type { PollGame, TriviaGame } from '../../src/api/schema';
import type { Phone } from './Phone';
import { expect } from './test';

const observer = { handle: 'observer' };

export async function answerTrivia(phone: Phone, questionIndex: number, isCorrect: boolean): Promise<void> {
  const { id, questions } = await phone.server.sendAs<TriviaGame>(observer, 'GET', '/arcade/trivia');
  const solutions = await phone.server.send<{ correctOptionIndex: number }[]>(
    'GET',
    `/dev/arcade/${id}/answer`,
  );
  const optionIndex = (solutions[questionIndex].correctOptionIndex + (isCorrect ? 0 : 1)) % 4;
  await phone.tap(questions[questionIndex].options[optionIndex]);
}

/** Answers from `firstIndex` on, moving past each verdict. */
export async function playTrivia(phone: Phone, correctness: boolean[], firstIndex = 0): Promise<void> {
  for (const [offset, isCorrect] of correctness.entries()) {
    await answerTrivia(phone, firstIndex + offset, isCorrect);
    await phone.tap(/^(Next question|See results)$/);
  }
}

export async function voteInPoll(phone: Phone): Promise<void> {
  const { options } = await phone.server.sendAs<PollGame>(observer, 'GET', '/arcade/poll');
  await phone.tap(options[0]);
}

export async function expectBalance(phone: Phone, coins: number): Promise<void> {
  await expect(phone.getByLabel(`Balance: ${coins} coins`).last()).toBeVisible();
}
