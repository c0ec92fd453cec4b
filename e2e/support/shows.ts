import { expect } from '@playwright/test';
import type { Phone } from './Phone';
import type { TestUser } from './TestServer';

const LIVE_SHOW_TITLE = /Friday Walkthrough/;

export async function waitForPlayback(phone: Phone, positionSeconds = 0.2): Promise<void> {
  const getPosition = () =>
    phone.page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
  await expect.poll(getPosition).toBeGreaterThan(positionSeconds);
}

export async function watchShow(phone: Phone, user: TestUser, title = LIVE_SHOW_TITLE): Promise<void> {
  await phone.launch(user, '/shows');
  await phone.tap(title);
  await waitForPlayback(phone);
}

export async function sendChatMessage(phone: Phone, text: string): Promise<void> {
  await phone.getByLabel('Say something').fill(text);
  await phone.tap('Send');
}

export async function openMessageMenu(phone: Phone, text: string): Promise<void> {
  await phone.getText(text).hover();
  await phone.page.mouse.down();
  await expect(phone.getControl('Cancel')).toBeVisible();
  await phone.page.mouse.up();
}

export async function scrollToOldestMessage(phone: Phone): Promise<void> {
  await phone.getByLabel('Chat messages').evaluate(list => (list.scrollTop = list.scrollHeight));
}
