import { fireEvent, screen } from '@testing-library/react-native';
import { Video } from 'react-native-video';
import { Screen } from '../../components/ui';
import { VideoPlayer } from '../../components/video/VideoPlayer';
import {
  findPhoneRuleViolations,
  pressControl,
  PREVIOUS_SCREEN_TEXT,
  renderScreen,
  setAppState,
  testOnPhone,
  typeText,
} from '../../testing';
import { buildShow } from '../../testing/showFixtures';
import { formatPlaybackTime } from '../../utils/formatPlaybackTime';
import { ManageShowsScreen } from './ManageShowsScreen';
import { ShowEditorScreen } from './ShowEditorScreen';
import { ShowsScreen } from './ShowsScreen';

const upcomingShow = buildShow({ id: 'upcoming-id', title: 'Portal Watch', state: 'scheduled' });
const listing = {
  liveShows: [buildShow()],
  upcomingShows: [upcomingShow],
  items: [buildShow({ id: 'ended-id', title: 'Film Room', state: 'ended' })],
};
const managerOptions = {
  responses: { 'GET /managed-shows': listing, 'POST /shows/{showId}/start': undefined },
};
const editorOptions = {
  params: { showId: upcomingShow.id },
  responses: {
    'GET /shows/{showId}': upcomingShow,
    'PUT /shows/{showId}': undefined,
    'DELETE /shows/{showId}': undefined,
  },
};

testOnPhone(ShowsScreen, { responses: { 'GET /shows': listing } });
testOnPhone(ManageShowsScreen, managerOptions);
testOnPhone(ShowEditorScreen, editorOptions);

test('a listing without ended shows says "No replays"', async () => {
  await renderScreen(ShowsScreen, { responses: { 'GET /shows': { ...listing, items: [] } } });

  expect(screen.getByText('No replays')).toBeOnTheScreen();
});

test('a listing without ended shows leads to Media', async () => {
  const { onNavigate } = await renderScreen(ShowsScreen, {
    responses: { 'GET /shows': { ...listing, items: [] } },
  });

  await pressControl('Browse media');

  expect(onNavigate).toHaveBeenCalledWith({ name: 'Media' });
});

test('declining the confirmation does not go live', async () => {
  const { server, platform } = await renderScreen(ManageShowsScreen, managerOptions);
  jest.mocked(platform.dialogs.confirm).mockResolvedValue(false);

  await pressControl('Go live');

  expect(server.getRequests('POST /shows/{showId}/start')).toEqual([]);
});

test('the replay sheet refuses a link that is not HTTPS', async () => {
  await renderScreen(ManageShowsScreen, managerOptions);
  await pressControl('Attach replay');
  await typeText('Replay link', 'http://video.example.com/replay.mp4');

  await pressControl('Save replay');

  expect(screen.getByText('Paste a link that starts with https://')).toBeOnTheScreen();
  expect(findPhoneRuleViolations()).toEqual([]);
});

describe('closing the replay sheet', () => {
  const replayUrl = 'https://video.example.com/replay.mp4';

  async function openReplaySheet({ confirmsDiscard }: { confirmsDiscard: boolean }) {
    const { platform } = await renderScreen(ManageShowsScreen, managerOptions);
    jest.mocked(platform.dialogs.confirm).mockResolvedValue(confirmsDiscard);
    await pressControl('Attach replay');
  }

  test('needs no confirmation while the link is unchanged', async () => {
    await openReplaySheet({ confirmsDiscard: false });

    await pressControl('Close sheet');

    expect(screen.queryByLabelText('Replay link')).toBeNull();
  });

  test('keeps a typed link when the discard is declined', async () => {
    await openReplaySheet({ confirmsDiscard: false });
    await typeText('Replay link', replayUrl);

    await pressControl('Close sheet');

    expect(screen.getByLabelText('Replay link')).toHaveDisplayValue(replayUrl);
  });

  test('drops a typed link when the discard is confirmed', async () => {
    await openReplaySheet({ confirmsDiscard: true });
    await typeText('Replay link', replayUrl);

    await pressControl('Close sheet');

    expect(screen.queryByLabelText('Replay link')).toBeNull();
  });
});

test('an edit keeps the fields that were not changed', async () => {
  const { server } = await renderScreen(ShowEditorScreen, editorOptions);
  await typeText('Title', 'Portal Special');

  await pressControl('Save changes');

  const { description, startAt, streamUrl } = upcomingShow;
  expect(server.getRequests('PUT /shows/{showId}')[0]?.body).toEqual({
    title: 'Portal Special',
    description,
    startAt,
    streamUrl,
  });
});

test('canceling a show deletes it and leaves the editor', async () => {
  const { server } = await renderScreen(ShowEditorScreen, editorOptions);

  await pressControl('Cancel show');

  expect(server.getRequests('DELETE /shows/{showId}')).toHaveLength(1);
  expect(screen.getByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});

describe('VideoPlayer', () => {
  function TwoPlayers() {
    return (
      <Screen>
        <VideoPlayer url="/first.mp4" autoPlays />
        <VideoPlayer url="https://video.example.com/second.mp4" />
      </Screen>
    );
  }
  const getVideos = () => screen.UNSAFE_getAllByType(Video);
  const getPausedStates = () => getVideos().map(video => video.props.paused);

  beforeEach(() => renderScreen(TwoPlayers));

  test('only a path is resolved against the API address', () => {
    expect(getVideos().map(video => video.props.source.uri)).toEqual([
      'http://localhost/first.mp4',
      'https://video.example.com/second.mp4',
    ]);
  });

  test('starting one video pauses the other', async () => {
    await pressControl('Play');

    expect(getPausedStates()).toEqual([true, false]);
  });

  test('playback pauses in the background and resumes in the foreground', async () => {
    await setAppState('background');
    expect(getPausedStates()).toEqual([true, true]);

    await setAppState('active');
    expect(getPausedStates()).toEqual([false, true]);
  });

  test('the spinner shows until buffering ends', () => {
    expect(screen.getByLabelText('Buffering')).toBeOnTheScreen();

    fireEvent(getVideos()[0], 'buffer', { isBuffering: false });

    expect(screen.queryByLabelText('Buffering')).toBeNull();
  });

  test('Retry loads a failed video again', async () => {
    fireEvent(getVideos()[0], 'error', { error: { code: -11850 } });

    await pressControl('Retry');

    expect(screen.getByLabelText('Buffering')).toBeOnTheScreen();
  });
});

test('playback times have hours only when needed', () => {
  expect([7.9, 750, 3725].map(formatPlaybackTime)).toEqual(['0:07', '12:30', '1:02:05']);
});

test('a moderator is not offered to schedule a show', async () => {
  await renderScreen(ManageShowsScreen, { ...managerOptions, profile: { role: 'moderator' } });

  expect(screen.queryByText('Schedule a show')).toBeNull();
});
