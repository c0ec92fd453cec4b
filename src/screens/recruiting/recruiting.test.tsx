import { screen } from '@testing-library/react-native';
import type { Prospect } from '../../api/schema';
import {
  pressControl,
  PREVIOUS_SCREEN_TEXT,
  renderScreen,
  setOnline,
  testOnPhone,
  typeText,
  type RenderOptions,
} from '../../testing';
import { ProspectEditorScreen } from './ProspectEditorScreen';
import { RecruitingScreen } from './RecruitingScreen';

const input = {
  sportId: 'football',
  name: 'Jaylen Thornquist',
  position: 'QB',
  stars: 5,
  status: 'visited',
  classYear: 2027,
  isTransfer: false,
  school: '',
  hometown: '',
  notes: 'Commits Friday.',
} as const;
const prospect: Prospect = {
  ...input,
  id: 'prospect-id',
  notesLocked: false,
  updatedAt: '2026-10-14T12:00:00Z',
};
const summary = { commitCount: 0, openCount: 1 };

const freeFanOptions: RenderOptions = {
  responses: { 'GET /prospects': { summary, items: [{ ...prospect, notes: undefined, notesLocked: true }] } },
};
const insiderOptions: RenderOptions = {
  profile: { role: 'insider' },
  responses: {
    'GET /prospects': { summary, items: [prospect] },
    'POST /prospects': prospect,
    'GET /prospects/{prospectId}': prospect,
    'PUT /prospects/{prospectId}': prospect,
    'DELETE /prospects/{prospectId}': undefined,
  },
};
const editOptions = { ...insiderOptions, params: { prospectId: prospect.id } };

testOnPhone(RecruitingScreen, insiderOptions);
testOnPhone(ProspectEditorScreen, editOptions);

test('locked notes open the paywall', async () => {
  const { onNavigate } = await renderScreen(RecruitingScreen, freeFanOptions);

  await pressControl('Unlock the insider notes on Jaylen Thornquist');

  expect(onNavigate).toHaveBeenCalledWith({ name: 'Paywall', params: { nextPath: '/recruiting' } });
});

test('a fan has no editing controls', async () => {
  await renderScreen(RecruitingScreen, freeFanOptions);

  expect(screen.getByText('Jaylen Thornquist')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Add|Edit) / })).toBeNull();
});

test('the status filter is sent to the server', async () => {
  const { server } = await renderScreen(RecruitingScreen, freeFanOptions);

  await pressControl('Committed');

  expect(server.getRequests('GET /prospects').at(-1)?.query).toEqual({ status: 'committed' });
});

test('an edit sends every field and returns to the board', async () => {
  const { server } = await renderScreen(ProspectEditorScreen, editOptions);

  await pressControl('Committed');
  await pressControl('Save changes');

  expect(server.getRequests('PUT /prospects/{prospectId}')[0]?.body).toEqual({
    ...input,
    status: 'committed',
  });
  expect(screen.getByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});

test('a prospect without a name is not sent', async () => {
  const { server } = await renderScreen(ProspectEditorScreen, insiderOptions);
  await typeText('Position', 'QB');

  await pressControl('Add to the board');

  expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
  expect(server.getRequests('POST /prospects')).toEqual([]);
});

test('a failed save keeps the typed notes', async () => {
  const { server } = await renderScreen(ProspectEditorScreen, editOptions);
  server.setResponses({ 'PUT /prospects/{prospectId}': 'networkError' });
  await typeText('Insider notes', 'Visits again on Saturday.');

  await pressControl('Save changes');

  expect(screen.getByLabelText('Insider notes')).toHaveDisplayValue('Visits again on Saturday.');
});

test('saving is disabled offline', async () => {
  await renderScreen(ProspectEditorScreen, editOptions);

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
});

test.each([
  [true, 1],
  [false, 0],
])('answering %s to the removal question sends %d delete requests', async (isConfirmed, expectedCount) => {
  const { server, platform } = await renderScreen(ProspectEditorScreen, editOptions);
  jest.mocked(platform.dialogs.confirm).mockResolvedValue(isConfirmed);

  await pressControl('Remove from the board');

  expect(server.getRequests('DELETE /prospects/{prospectId}')).toHaveLength(expectedCount);
});
