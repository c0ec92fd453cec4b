import { act, fireEvent, screen } from '@testing-library/react-native';
import { Video } from 'react-native-video';
import { loadDraft } from '../../services/draftStorage';
import {
  advanceTime,
  buildProfile,
  buildUserSummary,
  pressControl,
  ProblemResponse,
  renderScreen,
  selectMenuAction,
  setAppState,
  setOnline,
  testOnPhone,
  typeText,
  type Responses,
} from '../../testing';
import { buildInsiderItem, lockedPost } from '../../testing/newsFixtures';
import { MINUTE_MS } from '../../utils/time';
import { InsiderComposerScreen } from './InsiderComposerScreen';
import { InsiderDeskScreen } from './InsiderDeskScreen';
import { InsiderEditorScreen } from './InsiderEditorScreen';
import { InsiderFeedScreen } from './InsiderFeedScreen';
import { InsiderItemScreen } from './InsiderItemScreen';
import { MediaScreen } from './MediaScreen';

const article = buildInsiderItem({
  kind: 'article',
  author: buildUserSummary('card_fan1', { id: buildProfile().id }),
  body: 'Opening line.\n\n## The matchup\n> A quote\n- A point',
});

function buildOptions(responses: Responses = {}, role: 'fan' | 'insider' = 'insider') {
  return {
    params: { itemId: article.id },
    profile: { role },
    responses: {
      'GET /insider-items': { items: [article, lockedPost] },
      'GET /insider-items/{itemId}': article,
      'GET /insider-tags': { items: ['Portal'] },
      'GET /insider-desk': { items: [article] },
      'POST /insider-items': article,
      ...responses,
    },
  };
}

async function fillComposer() {
  await typeText('Title', 'A decision is close');
  await typeText('Body', 'Smith commits Friday');
  await pressControl('Recruiting');
}

testOnPhone(InsiderFeedScreen, buildOptions());
testOnPhone(InsiderItemScreen, buildOptions());
testOnPhone(MediaScreen, buildOptions());
testOnPhone(InsiderDeskScreen, buildOptions());
testOnPhone(InsiderComposerScreen, buildOptions());
testOnPhone(InsiderEditorScreen, buildOptions());

test('a locked card opens the paywall, which then leads to the post', async () => {
  const { onNavigate } = await renderScreen(InsiderFeedScreen, buildOptions({}, 'fan'));

  await pressControl(/A decision is close/);

  expect(onNavigate).toHaveBeenCalledWith({ name: 'Paywall', params: { nextPath: '/news/locked-id' } });
});

test('the sport and tag filters combine', async () => {
  const { server } = await renderScreen(InsiderFeedScreen, buildOptions());

  await pressControl('Volleyball');
  await pressControl('Portal');

  expect(server.getRequests('GET /insider-items').pop()?.query).toEqual({
    kind: 'post',
    sportId: 'volleyball',
    tag: 'Portal',
  });
});

test('a new post waits behind the pill', async () => {
  const { server } = await renderScreen(InsiderFeedScreen, buildOptions());
  const newPost = buildInsiderItem({
    id: 'new-id',
    title: 'Breaking news',
    publishedAt: '2026-10-14T16:00:30Z',
  });
  server.setResponses({ 'GET /insider-items': { items: [newPost, article] } });

  await advanceTime(2 * MINUTE_MS);
  expect(screen.queryByText('Breaking news')).toBeNull();
  await pressControl('1 new post');

  expect(screen.getByText('Breaking news')).toBeOnTheScreen();
});

test('the reader sets a marked line as a heading', async () => {
  await renderScreen(InsiderItemScreen, buildOptions());

  expect(screen.getByRole('heading', { name: 'The matchup' })).toBeOnTheScreen();
});

test('the reader drops a cached article once it is unpublished', async () => {
  const { server } = await renderScreen(InsiderItemScreen, buildOptions({}, 'fan'));
  server.setResponses({ 'GET /insider-items/{itemId}': new ProblemResponse(404, 'not_found') });

  await setAppState('background');
  await advanceTime(MINUTE_MS);
  await setAppState('active');

  expect(screen.getByText('Not available')).toBeOnTheScreen();
});

test('a long press saves a video to the camera roll', async () => {
  const video = buildInsiderItem({ kind: 'video', mediaUrl: '/clip.mp4' });
  const { platform } = await renderScreen(
    MediaScreen,
    buildOptions({ 'GET /insider-items': { items: [video] } }),
  );
  await pressControl('Video', 'tab');

  fireEvent(screen.getByText(video.title), 'longPress');
  await selectMenuAction(platform, 'Save to camera roll');

  expect(platform.mediaLibrary.saveToCameraRoll).toHaveBeenCalledWith('http://localhost/clip.mp4', 'clip');
});

test('the composer restores its draft', async () => {
  await renderScreen(InsiderComposerScreen, buildOptions());
  await fillComposer();
  screen.unmount();

  await renderScreen(InsiderComposerScreen, buildOptions());

  expect(screen.getByDisplayValue('Smith commits Friday')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Recruiting')).toBeOnTheScreen();
});

test('publishing deletes the draft', async () => {
  await renderScreen(InsiderComposerScreen, buildOptions());
  await fillComposer();

  await pressControl('Publish');

  expect(await loadDraft('insider-item')).toBeNull();
});

test('a retry repeats the idempotency key even after the text changes', async () => {
  const { server } = await renderScreen(
    InsiderComposerScreen,
    buildOptions({ 'POST /insider-items': 'networkError' }),
  );
  await fillComposer();

  await pressControl('Publish');
  await pressControl('Publish');
  await typeText('Body', 'Smith commits Saturday');
  await pressControl('Publish');

  const [firstKey, retryKey, editedKey] = server
    .getRequests('POST /insider-items')
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(retryKey).toBe(firstKey);
  expect(editedKey).toBe(firstKey);
});

test("a podcast is published with its file's length", async () => {
  const mediaUrl = 'https://cdn.example.com/episode.m4a';
  const { server } = await renderScreen(InsiderComposerScreen, buildOptions());
  await fillComposer();
  await pressControl('Podcast', 'tab');
  await typeText('Audio link', mediaUrl);
  await advanceTime();

  act(() => screen.UNSAFE_getByType(Video).props.onLoad({ duration: 90.4 }));
  await pressControl('Publish');

  expect(server.getRequests('POST /insider-items')[0]?.body).toMatchObject({
    kind: 'podcast',
    mediaUrl,
    durationSec: 90,
  });
});

test('an empty link does not block a post after the kind changes back', async () => {
  const { server } = await renderScreen(InsiderComposerScreen, buildOptions());
  await fillComposer();
  await pressControl('Video', 'tab');
  await pressControl('Publish');

  await pressControl('Post', 'tab');
  await pressControl('Publish');

  expect(server.getRequests('POST /insider-items')).toMatchObject([{ body: { kind: 'post' } }]);
});

test('publishing is disabled while offline', async () => {
  await renderScreen(InsiderComposerScreen, buildOptions());

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('an edit keeps the cover photo', async () => {
  const cover = {
    id: 'cover-id',
    ownerId: 'own-user-id',
    kind: 'photo',
    url: 'http://localhost/1.jpg',
    width: 4,
    height: 3,
  } as const;
  const { server } = await renderScreen(
    InsiderEditorScreen,
    buildOptions({
      'GET /insider-items/{itemId}': { ...article, cover },
      'PUT /insider-items/{itemId}': article,
    }),
  );

  await typeText('Title', 'A better title');
  await pressControl('Save changes');

  expect(server.getRequests('PUT /insider-items/{itemId}')[0]?.body).toMatchObject({
    title: 'A better title',
    coverMediaId: 'cover-id',
  });
});

test.each([
  [true, 1],
  [false, 0],
])('unpublishing with confirmation %s sends %i requests', async (isConfirmed, expectedCount) => {
  const operation = 'DELETE /insider-items/{itemId}/publication';
  const { server, platform } = await renderScreen(
    InsiderDeskScreen,
    buildOptions({ [operation]: { ...article, published: false } }),
  );
  jest.mocked(platform.dialogs.confirm).mockResolvedValue(isConfirmed);

  await pressControl(`Manage ${article.title}`);
  await selectMenuAction(platform, 'Unpublish');

  expect(server.getRequests(operation)).toHaveLength(expectedCount);
});
