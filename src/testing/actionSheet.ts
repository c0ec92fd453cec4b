import { act } from '@testing-library/react-native';
import type { Platform } from '../platform';
import { advanceTime } from './renderScreen';

/** Returns the actions of the action sheet that opened last. */
export function getMenuActions({ dialogs }: Platform) {
  return jest.mocked(dialogs.showActionSheet).mock.lastCall?.[0].actions ?? [];
}

export async function selectMenuAction(platform: Platform, label: string): Promise<void> {
  const action = getMenuActions(platform).find(candidate => candidate.label === label);
  if (!action) throw new Error(`the open action sheet has no action "${label}"`);
  await act(async () => action.onSelect());
  await advanceTime();
}
