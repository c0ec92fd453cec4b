import type { InsiderItem } from '../api/schema';
import { buildUserSummary } from './fixtures';

export function buildInsiderItem(overrides: Partial<InsiderItem> = {}): InsiderItem {
  return {
    id: 'item-id',
    kind: 'post',
    author: buildUserSummary('dana_reports', { role: 'insider' }),
    title: 'The left tackle is cleared',
    body: 'He will start.',
    sportId: 'football',
    tag: 'Injuries',
    premium: false,
    locked: false,
    published: true,
    publishedAt: '2026-10-14T15:00:00Z',
    coverScene: 'venue',
    ...overrides,
  };
}

export const lockedPost = buildInsiderItem({
  id: 'locked-id',
  title: 'A decision is close',
  body: undefined,
  premium: true,
  locked: true,
});
