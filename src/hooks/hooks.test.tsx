import { focusManager, useMutation, type FetchStatus, type UseQueryResult } from '@tanstack/react-query';
import { renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';
import { Button, Text } from '../components/ui';
import { loadDraft, saveDraft } from '../services/draftStorage';
import { currentToast } from '../services/toast';
import { pressControl, renderScreen, testTokens } from '../testing';
import { useVerifyEmailCode } from './auth/useSession';
import { useAnnouncement } from './useAnnouncement';
import { useHasPassed } from './useClock';
import { useRevalidatedQuery } from './useRevalidatedQuery';
import { useShareText } from './useShareText';

describe('useRevalidatedQuery', () => {
  const buildQuery = (data: string, fetchStatus: FetchStatus) =>
    ({ data, fetchStatus }) as UseQueryResult<string>;
  const renderQuery = (initialProps: UseQueryResult<string>) =>
    renderHook(useRevalidatedQuery<string>, { initialProps });

  test('withholds a cached copy until its refetch has settled', () => {
    const { result, rerender } = renderQuery(buildQuery('cached', 'fetching'));
    expect(result.current.data).toBeUndefined();

    rerender(buildQuery('current', 'idle'));

    expect(result.current.data).toBe('current');
  });

  test('keeps the data during a later refetch', () => {
    const { result, rerender } = renderQuery(buildQuery('current', 'idle'));

    rerender(buildQuery('current', 'fetching'));

    expect(result.current.data).toBe('current');
  });
});

test('useAnnouncement speaks each new message once', () => {
  const announceSpy = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  const { rerender } = renderHook(useAnnouncement, { initialProps: undefined });

  for (const message of ['Not sent', 'Not sent', undefined, 'Sent']) rerender(message);

  expect(announceSpy.mock.calls).toEqual([['Not sent'], ['Sent']]);
});

describe('a launch in the background', () => {
  const { currentState } = AppState;
  afterEach(() => {
    AppState.currentState = currentState;
  });

  test('suspends timers and polls', async () => {
    AppState.currentState = 'background';

    await renderScreen(() => null);

    expect(focusManager.isFocused()).toBe(false);
  });
});

test('useHasPassed starts no timer without a timestamp', async () => {
  function Deadline() {
    return <Text>{String(useHasPassed(undefined))}</Text>;
  }
  const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');

  await renderScreen(Deadline);

  expect(setIntervalSpy).not.toHaveBeenCalled();
  setIntervalSpy.mockRestore();
});

test('signing in removes what was stored after the previous sign-out', async () => {
  function SignInButton() {
    const { mutate } = useVerifyEmailCode();
    return <Button label="Sign in" onPress={() => mutate({ email: 'fan@example.com', code: '123456' })} />;
  }
  await renderScreen(SignInButton, { responses: { 'POST /auth/email/verify': testTokens } });
  await saveDraft('assistant', { text: 'A question of the previous user' });

  await pressControl('Sign in');

  expect(await loadDraft('assistant')).toBeNull();
});

test('a failed share is reported', async () => {
  function ShareButton() {
    const shareText = useShareText();
    return <Button label="Share" onPress={() => shareText('Cardinals win')} />;
  }
  const { platform } = await renderScreen(ShareButton);
  jest.mocked(platform.shareText).mockRejectedValue(new Error('share sheet failed'));

  await pressControl('Share');

  expect(screen.getByText("Couldn't share that. Try again.")).toBeOnTheScreen();
});

test('a retry dismisses the error toast of the failed attempt', async () => {
  const mutationFn = jest.fn().mockRejectedValueOnce(new Error('save failed'));
  function SaveButton() {
    const { mutate } = useMutation({ mutationFn });
    return <Button label="Save" onPress={() => mutate()} />;
  }
  await renderScreen(SaveButton);
  await pressControl('Save');
  expect(currentToast.getValue()).toMatchObject({ tone: 'error' });

  await pressControl('Save');

  expect(currentToast.getValue()).toBeNull();
});
