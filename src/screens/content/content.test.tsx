import { screen } from '@testing-library/react-native';
import type { BankItem } from '../../api/schema';
import {
  PREVIOUS_SCREEN_TEXT,
  pressControl,
  ProblemResponse,
  renderScreen,
  testOnPhone,
  typeText,
  type RenderOptions,
} from '../../testing';
import { ArcadeContentScreen } from './ArcadeContentScreen';
import { ContentBankScreen } from './ContentBankScreen';
import { EditBankItemScreen } from './EditBankItemScreen';
import { RecentTriviaScreen } from './RecentTriviaScreen';

const LIST_OPERATION = 'GET /arcade-content/banks/{bank}/items';
const CREATE_OPERATION = 'POST /arcade-content/banks/{bank}/items';
const UPDATE_OPERATION = 'PUT /arcade-content/banks/{bank}/items/{itemId}';
const RETIREMENT_OPERATION = 'PUT /arcade-content/banks/{bank}/items/{itemId}/retirement';
const VOID_OPERATION = 'POST /arcade-content/trivia/{arcadeGameId}/voids';

const question = {
  category: 'Football',
  text: 'How many points is a safety?',
  options: ['1', '2', '3', '6'],
  correctOptionIndex: 1,
};
const item: BankItem = {
  ...question,
  id: 'item-id',
  bank: 'questions',
  note: 'It is two.',
  isRetired: false,
};

function buildOptions(params: object = { bank: 'questions', item }): RenderOptions {
  const days = [
    { date: '2026-10-14', isDrawn: true, canSchedule: false, items: [item] },
    { date: '2026-10-15', isDrawn: false, canSchedule: true, items: [] },
  ];
  return {
    profile: { role: 'insider' },
    params,
    responses: {
      'GET /arcade-content': {
        banks: [{ bank: 'questions', activeCount: 300, unusedCount: 125, unusedDayCount: 12, days }],
      },
      'GET /arcade-content/trivia': {
        items: ['2026-10-14', '2026-10-13'].map(date => ({
          id: `trivia-${date}`,
          date,
          questions: [{ ...question, voided: false }],
        })),
      },
      [LIST_OPERATION]: { items: [item] },
      [CREATE_OPERATION]: item,
      [UPDATE_OPERATION]: item,
      [RETIREMENT_OPERATION]: undefined,
      [VOID_OPERATION]: undefined,
    },
  };
}

testOnPhone(ArcadeContentScreen, buildOptions());
testOnPhone(ContentBankScreen, buildOptions());
testOnPhone(EditBankItemScreen, buildOptions());
testOnPhone(RecentTriviaScreen, buildOptions());

test('a bank shows its unused days', async () => {
  await renderScreen(ArcadeContentScreen, buildOptions());

  expect(screen.getByRole('button', { name: 'Questions, 12 unused days left' })).toBeOnTheScreen();
});

test('a drawn day takes nothing new', async () => {
  await renderScreen(ArcadeContentScreen, buildOptions());

  expect(screen.queryByRole('button', { name: 'Schedule a new question' })).toBeNull();
});

test('adding to an upcoming day opens the editor with its date', async () => {
  const { onNavigate } = await renderScreen(ArcadeContentScreen, buildOptions());

  await pressControl('Thu, Oct 15', 'tab');
  await pressControl('Schedule a new question');

  expect(onNavigate).toHaveBeenCalledWith({
    name: 'EditBankItem',
    params: { bank: 'questions', scheduledOn: '2026-10-15' },
  });
});

test('a search applies within the selected filter', async () => {
  const { server } = await renderScreen(ContentBankScreen, buildOptions());

  await pressControl('Retired', 'tab');
  await typeText('Search questions', 'safety');

  expect(server.getRequests(LIST_OPERATION).pop()?.query).toEqual({ filter: 'retired', search: 'safety' });
});

test('a new question needs its right answer marked', async () => {
  await renderScreen(EditBankItemScreen, buildOptions({ bank: 'questions' }));

  await pressControl('Save question');

  expect(screen.getByText('Mark the right answer.')).toBeOnTheScreen();
});

test('an edit sends the newly marked answer', async () => {
  const { server } = await renderScreen(EditBankItemScreen, buildOptions());

  await pressControl('D is the right answer', 'radio');
  await pressControl('Save question');

  expect(server.getRequests(UPDATE_OPERATION)[0]?.body).toMatchObject({
    question: { optionD: '6', correctOptionIndex: 3 },
  });
  expect(screen.getByText(PREVIOUS_SCREEN_TEXT)).toBeVisible();
});

test('a word needs five letters', async () => {
  await renderScreen(EditBankItemScreen, buildOptions({ bank: 'words' }));

  await typeText('Word', 'REF');
  await pressControl('Save word');

  expect(screen.getByText('Use exactly five letters, A to Z.')).toBeOnTheScreen();
});

test('a full day is explained and keeps the form', async () => {
  const { server } = await renderScreen(
    EditBankItemScreen,
    buildOptions({ bank: 'words', scheduledOn: '2026-10-15' }),
  );
  server.setResponses({ [CREATE_OPERATION]: new ProblemResponse(409, 'day_full') });

  await typeText('Word', 'PLUME');
  await typeText('Definition', 'A feather.');
  await pressControl('Save word');

  expect(screen.getByText('That day is full. Pick another one.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('PLUME')).toBeOnTheScreen();
});

test.each([
  ['Retire question', false],
  ['Return to the bank', true],
])('%s reverses the retirement', async (label, isRetired) => {
  const { server } = await renderScreen(
    EditBankItemScreen,
    buildOptions({ bank: 'questions', item: { ...item, isRetired } }),
  );

  await pressControl(label);

  expect(server.getRequests(RETIREMENT_OPERATION)[0]?.body).toEqual({ isRetired: !isRetired });
});

test("a void applies to the selected day's game", async () => {
  const { server } = await renderScreen(RecentTriviaScreen, buildOptions());

  await pressControl('Tue, Oct 13', 'tab');
  await pressControl('Void question 1');

  expect(server.getRequests(VOID_OPERATION)).toMatchObject([
    { url: '/arcade-content/trivia/trivia-2026-10-13/voids', body: { questionIndex: 0 } },
  ]);
});

test('canceling the confirmation voids nothing', async () => {
  const { server, platform } = await renderScreen(RecentTriviaScreen, buildOptions());
  jest.mocked(platform.dialogs.confirm).mockResolvedValue(false);

  await pressControl('Void question 1');

  expect(server.getRequests(VOID_OPERATION)).toEqual([]);
});
