import { screen } from '@testing-library/react-native';
import { ListingQueue } from '../../components/tickets/ListingQueue';
import { Screen } from '../../components/ui';
import {
  findPhoneRuleViolations,
  pressControl,
  renderScreen,
  setOnline,
  testOnPhone,
  typeText,
  type Responses,
} from '../../testing';
import { buildListingThread, testBoards } from '../../testing/communityFixtures';
import { buildGame } from '../../testing/gameFixtures';
import { BoardScreen } from '../community/BoardScreen';
import { ThreadScreen } from '../community/ThreadScreen';
import { EditListingScreen } from './EditListingScreen';
import { NewListingScreen } from './NewListingScreen';

const thread = buildListingThread();
const responses: Responses = {
  'GET /boards': testBoards,
  'GET /ticket-games': { items: [{ game: buildGame(), listingCount: 1 }] },
  'GET /ticket-listings': { items: [thread] },
  'GET /pending-ticket-listings': { items: [buildListingThread({ state: 'pending' })], totalCount: 1 },
  'GET /threads/{threadId}': thread,
  'GET /threads/{threadId}/replies': { items: [] },
  'GET /me/blocked-users': { items: [] },
  'GET /me/blocked-users': { items: [] },
  'POST /ticket-listings': thread,
  'PUT /ticket-listings/{threadId}': thread,
  'POST /ticket-listings/{threadId}/sale': undefined,
  'POST /ticket-listings/{threadId}/approval': undefined,
  'POST /ticket-listings/{threadId}/rejection': undefined,
};
const exchangeOptions = { params: { boardId: 'ticket-exchange' }, responses };
const threadOptions = { params: { threadId: thread.id }, responses };

function QueueHost() {
  return (
    <Screen scrolls={false}>
      <ListingQueue />
    </Screen>
  );
}

testOnPhone(BoardScreen, exchangeOptions);
testOnPhone(ThreadScreen, threadOptions);
testOnPhone(NewListingScreen, { responses });
testOnPhone(EditListingScreen, { params: { thread }, responses });
testOnPhone(QueueHost, { responses });

test('the game picker follows the phone rules', async () => {
  await renderScreen(NewListingScreen, { responses });

  await pressControl('Pick a game');

  expect(findPhoneRuleViolations()).toEqual([]);
});

test('a game chip filters the listings', async () => {
  const { server } = await renderScreen(BoardScreen, exchangeOptions);

  await pressControl(/^vs Lakeview/);

  expect(server.getRequests('GET /ticket-listings').at(-1)?.query).toEqual({ gameId: 'game-id' });
});

test('a listing needs a game', async () => {
  await renderScreen(NewListingScreen, { responses });

  await pressControl('Submit for approval');

  expect(screen.getByText('Pick the game these tickets are for.')).toBeOnTheScreen();
});

test('the listing form sends every field', async () => {
  const { server } = await renderScreen(NewListingScreen, { responses });

  await pressControl('Pick a game');
  await pressControl(/Lakeview at Cardinals/, 'radio');
  await typeText('Section', '221');
  await pressControl('Increase quantity');
  await typeText('Face value', '$35 each');
  await pressControl('Submit for approval');

  expect(server.getRequests('POST /ticket-listings')[0]?.body).toEqual({
    gameId: 'game-id',
    section: '221',
    quantity: 3,
    faceValueNote: '$35 each',
    details: '',
  });
});

test('an edit starts from the current listing', async () => {
  const { server } = await renderScreen(EditListingScreen, { params: { thread }, responses });

  await pressControl('Decrease quantity');
  await pressControl('Submit for approval');

  expect(server.getRequests('PUT /ticket-listings/{threadId}')[0]?.body).toEqual({
    gameId: 'game-id',
    section: '114',
    quantity: 1,
    faceValueNote: '$45 each',
    details: thread.body,
  });
});

test('the seller marks an approved listing as sold', async () => {
  const { server } = await renderScreen(ThreadScreen, threadOptions);
  server.setResponses({ 'GET /threads/{threadId}': buildListingThread({ state: 'sold' }) });

  await pressControl('Mark as sold');

  expect(server.getRequests('POST /ticket-listings/{threadId}/sale')).toHaveLength(1);
  expect(screen.getByText('These seats have been sold.')).toBeOnTheScreen();
});

test('a rejected listing shows the reason', async () => {
  const rejected = buildListingThread({ state: 'rejected', rejectionReason: 'Above face value' });

  await renderScreen(ThreadScreen, {
    ...threadOptions,
    responses: { ...responses, 'GET /threads/{threadId}': rejected },
  });

  expect(screen.getByText(/Above face value/)).toBeOnTheScreen();
});

test('an approval names the revision that the moderator saw', async () => {
  const { server } = await renderScreen(QueueHost, { responses });

  await pressControl('Approve');

  expect(server.getRequests('POST /ticket-listings/{threadId}/approval')[0]?.body).toEqual({ revision: 3 });
});

test("a pending listing's Mute opens the mute sheet for its seller", async () => {
  const { onNavigate } = await renderScreen(QueueHost, { responses });

  await pressControl('Mute');

  expect(onNavigate).toHaveBeenCalledWith({ name: 'MuteUser', params: { user: thread.author } });
});

test('a rejection cannot be started while offline', async () => {
  await renderScreen(QueueHost, { responses });

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Reject' })).toBeDisabled();
});

test('a rejection is sent only with a reason', async () => {
  const { server } = await renderScreen(QueueHost, { responses });
  await pressControl('Reject');

  await pressControl('Reject listing');
  await typeText('Reason', 'Above face value');
  await pressControl('Reject listing');

  expect(server.getRequests('POST /ticket-listings/{threadId}/rejection').map(({ body }) => body)).toEqual([
    { revision: 3, reason: 'Above face value' },
  ]);
});
