import { act, screen } from '@testing-library/react-native';
import { Video } from 'react-native-video';
import { MiniPlayer } from '../../components/podcast/MiniPlayer';
import { PodcastAudio } from '../../components/podcast/PodcastAudio';
import { Button } from '../../components/ui';
import { useSignOut } from '../../hooks/auth/useSession';
import type { ScreenProps } from '../../navigation/types';
import { acquirePlayback } from '../../services/activePlayer';
import { podcastEpisode } from '../../services/podcastPlayer';
import { advanceTime, findPhoneRuleViolations, pressControl, renderScreen, setAppState } from '../../testing';
import { buildInsiderItem } from '../../testing/newsFixtures';
import { InsiderItemScreen } from './InsiderItemScreen';

const mockSeek = jest.fn();

jest.mock('react-native-video', () => ({
  Video({ ref }: { ref: unknown }) {
    jest.requireActual('react').useImperativeHandle(ref, () => ({ seek: mockSeek }));
    return null;
  },
}));

const episode = buildInsiderItem({
  kind: 'podcast',
  title: 'Episode 1',
  mediaUrl: '/1.m4a',
  durationSec: 600,
});

function PlayerFixture(props: ScreenProps<'InsiderItem'>) {
  return (
    <>
      <InsiderItemScreen {...props} />
      <MiniPlayer />
      <PodcastAudio />
      <Button label="Sign out" onPress={useSignOut().mutate} />
    </>
  );
}

function getAudioProps() {
  return screen.UNSAFE_getByType(Video).props;
}

async function emitAudioEvent(name: string, event?: object) {
  await act(async () => getAudioProps()[name](event));
  await advanceTime();
}

async function playEpisode() {
  await pressControl('Play Episode 1');
  await emitAudioEvent('onLoad', { duration: 600 });
}

beforeEach(async () => {
  await renderScreen(PlayerFixture, {
    params: { itemId: episode.id },
    responses: { 'GET /insider-items/{itemId}': episode, 'POST /auth/sign-out': undefined },
  });
  await playEpisode();
});

test('the player and the mini player follow the phone rules', () => {
  expect(findPhoneRuleViolations()).toEqual([]);
});

test('an episode keeps playing in the background, with lock-screen controls', async () => {
  await setAppState('background');

  expect(getAudioProps()).toMatchObject({
    paused: false,
    playInBackground: true,
    showNotificationControls: true,
    ignoreSilentSwitch: 'ignore',
  });
});

test('a pause on the lock screen shows in both players', async () => {
  await emitAudioEvent('onPlaybackStateChanged', { isPlaying: false, isSeeking: false });

  expect(screen.getAllByRole('button', { name: 'Play Episode 1' })).toHaveLength(2);
});

test('an episode pauses when a video starts', () => {
  act(() => acquirePlayback('video'));

  expect(getAudioProps().paused).toBe(true);
});

test.each([
  ['Skip forward 30 seconds', 100, 130],
  ['Skip forward 30 seconds', 590, 600],
  ['Skip back 15 seconds', 10, 0],
])('%s from %i seeks to %i', async (label, currentTime, expectedSeconds) => {
  await emitAudioEvent('onProgress', { currentTime });

  await pressControl(label);

  expect(mockSeek).toHaveBeenCalledWith(expectedSeconds);
});

test('a closed episode resumes at its position', async () => {
  await emitAudioEvent('onProgress', { currentTime: 120 });
  await pressControl('Close player');

  await playEpisode();

  expect(mockSeek).toHaveBeenCalledWith(120);
});

test('a failed episode plays again on Retry', async () => {
  await emitAudioEvent('onError');

  await pressControl('Retry');

  expect(getAudioProps().paused).toBe(false);
});

test('signing out stops the episode', async () => {
  await pressControl('Sign out');

  expect(podcastEpisode.getValue()).toBeNull();
});
