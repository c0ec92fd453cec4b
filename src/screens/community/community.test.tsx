import { screen } from '@testing-library/react-native';
import type { Media } from '../../api/schema';
import {
  advanceTime,
  PREVIOUS_SCREEN_TEXT,
  pressControl,
  ProblemResponse,
  renderScreen,
  setOnline,
  testOnPhone,
  typeText,
  type FakeServer,
  type Responses,
} from '../../testing';
import { buildReply, buildThread, testBoards } from '../../testing/communityFixtures';
import { buildClip, buildPhoto, buildPickedMedia } from '../../testing/mediaFixtures';
import { MINUTE_MS } from '../../utils/time';
import { BoardScreen } from './BoardScreen';
import { CommunityScreen } from './CommunityScreen';
import { EditReplyScreen } from './EditReplyScreen';
import { EditThreadScreen } from './EditThreadScreen';
import { NewThreadScreen } from './NewThreadScreen';

const CREATE_THREAD = 'POST /boards/{boardId}/threads';
const params = { boardId: 'tailgate' };
const responses: Responses = {
  'GET /boards': testBoards,
  'GET /boards/{boardId}/threads': {
    items: [buildThread(), buildThread({ id: 'other-id', author: undefined })],
  },
};

testOnPhone(CommunityScreen, { responses });
testOnPhone(BoardScreen, { params, responses });
testOnPhone(NewThreadScreen, { params, responses });
testOnPhone(EditThreadScreen, { params: { thread: buildThread({ media: [buildPhoto('posted')] }) } });
testOnPhone(EditReplyScreen, { params: { reply: buildReply() } });

test('a locked room opens the paywall', async () => {
  const { onNavigate } = await renderScreen(CommunityScreen, { responses });

  await pressControl(/^Football/);

  expect(onNavigate).toHaveBeenCalledWith({ name: 'Paywall', params: { nextPath: '/boards/football' } });
});

test('a link to a locked room requests no threads', async () => {
  const { server } = await renderScreen(BoardScreen, { params: { boardId: 'football' }, responses });

  expect(screen.getByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
  expect(server.getRequests('GET /boards/{boardId}/threads')).toEqual([]);
});

test('a thread without an author is by "deleted user"', async () => {
  await renderScreen(BoardScreen, { params, responses });

  expect(screen.getByText('deleted user')).toBeOnTheScreen();
});

test('"New thread" is disabled while offline', async () => {
  await renderScreen(BoardScreen, { params, responses });

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'New thread' })).toBeDisabled();
});

test('a mute replaces "New thread" until it ends', async () => {
  await renderScreen(BoardScreen, { params, responses, profile: { mutedUntil: '2026-10-14T16:01:00Z' } });
  expect(screen.getByText(/muted until Oct 14/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New thread' })).toBeNull();

  await advanceTime(2 * MINUTE_MS);

  expect(screen.getByRole('button', { name: 'New thread' })).toBeEnabled();
});

function renderComposer(reply: Responses[typeof CREATE_THREAD] = buildThread()) {
  return renderScreen(NewThreadScreen, { params, responses: { ...responses, [CREATE_THREAD]: reply } });
}

async function postTitle(title: string) {
  await typeText('Title', title);
  await pressControl('Post thread');
}

function getIdempotencyKeys(server: FakeServer) {
  return server.getRequests(CREATE_THREAD).map(({ headers }) => headers['Idempotency-Key']);
}

test('a title of 120 emoji is posted', async () => {
  const { onNavigate } = await renderComposer();

  await postTitle('🔥'.repeat(120));

  expect(onNavigate).toHaveBeenCalledWith({ name: 'Thread', params: { threadId: 'thread-id' } });
});

test('a title of 121 emoji is refused beside the field', async () => {
  const { server } = await renderComposer();

  await postTitle('🔥'.repeat(121));

  expect(screen.getByText('121 / 120')).toBeOnTheScreen();
  expect(screen.getByText("That's 1 character too long.")).toBeOnTheScreen();
  expect(server.getRequests(CREATE_THREAD)).toEqual([]);
});

test('a retry after a restart sends the stored draft with the same idempotency key', async () => {
  const firstRun = await renderComposer('networkError');
  await postTitle('Parking');
  screen.unmount();

  const secondRun = await renderComposer();
  await pressControl('Post thread');

  expect(getIdempotencyKeys(firstRun.server)).toEqual([expect.any(String)]);
  expect(secondRun.server.getRequests(CREATE_THREAD)).toEqual(firstRun.server.getRequests(CREATE_THREAD));
});

test('a draft whose earlier version was posted gets a new idempotency key', async () => {
  const { server } = await renderComposer(new ProblemResponse(409, 'already_posted'));

  await postTitle('Parking');
  await pressControl('Post thread');

  expect(new Set(getIdempotencyKeys(server)).size).toBe(2);
});

test.each(['Post thread', 'Discard draft'])('"%s" deletes the stored draft', async controlName => {
  await renderComposer();
  await typeText('Title', 'Parking');

  await pressControl(controlName);
  screen.unmount();
  await renderComposer();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

test('saving an edited thread sends its text and goes back', async () => {
  const { server } = await renderScreen(EditThreadScreen, {
    params: { thread: buildThread() },
    responses: { 'PUT /threads/{threadId}': buildThread() },
  });

  await typeText('Post', 'Bring earplugs.');
  await pressControl('Save');

  expect(server.getRequests('PUT /threads/{threadId}')[0]?.body).toEqual({
    title: 'The view from 114',
    body: 'Bring earplugs.',
  });
  expect(screen.getByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});

describe("editing a thread's attachments", () => {
  const UPDATE_THREAD = 'PUT /threads/{threadId}';

  function renderEditor(media: Media[]) {
    return renderScreen(EditThreadScreen, {
      params: { thread: buildThread({ media }) },
      responses: { [UPDATE_THREAD]: buildThread(), 'POST /media': buildPhoto('added') },
      configurePlatform: ({ mediaLibrary }) =>
        jest.mocked(mediaLibrary.pickMedia).mockResolvedValue([buildPickedMedia()]),
    });
  }

  test('an added photo is saved after the posted ones', async () => {
    const { server } = await renderEditor([buildPhoto('posted')]);

    await pressControl('Add photos');
    await pressControl('Save');

    expect(server.getRequests(UPDATE_THREAD)[0]?.body).toMatchObject({ mediaIds: ['posted', 'added'] });
  });

  test('one posted photo can be removed', async () => {
    const { server } = await renderEditor([buildPhoto('first'), buildPhoto('second')]);

    await pressControl('Remove photo 1');
    await pressControl('Save');

    expect(server.getRequests(UPDATE_THREAD)[0]?.body).toMatchObject({ mediaIds: ['second'] });
  });

  test('a posted clip leaves no slot for photos', async () => {
    await renderEditor([buildClip('posted')]);

    expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull();
  });

  test('closing after a change asks before discarding', async () => {
    const { platform } = await renderEditor([buildPhoto('posted')]);

    await pressControl('Remove photo 1');
    await pressControl('Close');

    expect(platform.dialogs.confirm).toHaveBeenCalledTimes(1);
  });
});

test('a failed edit of a reply keeps the text', async () => {
  await renderScreen(EditReplyScreen, {
    params: { reply: buildReply() },
    responses: { 'PUT /replies/{replyId}': 'networkError' },
  });

  await typeText('Reply', 'Second best.');
  await pressControl('Save');

  expect(screen.getByText(/can't reach Redcrest/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Second best.')).toBeOnTheScreen();
});
