import type { Phone } from './Phone';
import type { TestServer, TestUser } from './TestServer';

export const QUESTION_INPUT_LABEL = 'Ask about the Cardinals';

export async function sendQuestion(phone: Phone, text: string): Promise<void> {
  await phone.getByLabel(QUESTION_INPUT_LABEL).fill(text);
  await phone.tap('Send');
}

export async function spendQuestions(server: TestServer, user: TestUser, count: number): Promise<void> {
  const postQuestion = () =>
    server.sendAs(user, 'POST', '/assistant/messages', { text: 'Who do we play next?' });
  await Promise.all(Array.from({ length: count }, postQuestion));
}
