import type { Phone } from './Phone';
import { expect } from './test';

/** Goes from the sign-in screen to the code screen, and returns the emailed code. */
export async function requestEmailCode(phone: Phone, email: string): Promise<string> {
  await phone.tap('Continue with email');
  await phone.getByLabel('Email').fill(email);
  await phone.tap('Send code');
  await expect(phone.getText('Check your email')).toBeVisible();
  const { emails } = await phone.server.send<{ emails: { body: string }[] }>('GET', '/dev/outbox');
  return String(/\d{6}/.exec(emails[emails.length - 1].body));
}
