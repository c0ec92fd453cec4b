import { screen } from '@testing-library/react-native';
import type { Prediction } from '../../api/schema';
import {
  findPhoneRuleViolations,
  pressControl,
  renderScreen,
  testOnPhone,
  typeText,
  type Responses,
} from '../../testing';
import { buildOverview, buildReceipt } from '../../testing/arcadeFixtures';
import { ManagePredictionsScreen } from './ManagePredictionsScreen';
import { PredictionEditorScreen } from './PredictionEditorScreen';
import { PredictionsScreen } from './PredictionsScreen';

const SAVE_ANSWER = 'PUT /arcade/predictions/{arcadeGameId}/answer';
const RESOLVE = 'PUT /managed-predictions/{arcadeGameId}/resolution';
const record = { pickCount: 2, correctCount: 1, wrongCount: 1, coins: 50 };
const openPrediction: Prediction = {
  id: 'open',
  revision: 3,
  sportId: 'football',
  question: 'How many wins?',
  options: ['Eight', 'Nine', 'Ten'],
  state: 'open',
  locksAt: '2026-10-20T16:00:00Z',
};
const missedPrediction: Prediction = {
  id: 'missed',
  revision: 1,
  sportId: 'volleyball',
  question: 'Conference title?',
  options: ['Yes', 'No'],
  state: 'resolved',
  locksAt: '2026-10-01T16:00:00Z',
  correctOptionIndex: 0,
  answer: { optionIndex: 1, coinsAwarded: 0 },
  crowd: { answerCount: 4, percents: [75, 25] },
};

const responses: Responses = {
  'GET /arcade': buildOverview(),
  'GET /arcade/predictions': { items: [openPrediction, missedPrediction], record },
  [SAVE_ANSWER]: { answer: { optionIndex: 1, coinsAwarded: 0 }, record, receipt: buildReceipt() },
  'GET /managed-predictions': {
    items: [
      { prediction: openPrediction, answerCount: 0, isEditable: true },
      { prediction: missedPrediction, answerCount: 4, isEditable: false },
    ],
  },
  'POST /managed-predictions': openPrediction,
  'PUT /managed-predictions/{arcadeGameId}': undefined,
  'DELETE /managed-predictions/{arcadeGameId}': undefined,
  [RESOLVE]: undefined,
};
const editorOptions = { responses, params: { predictionId: 'open' } };

testOnPhone(PredictionsScreen, { responses });
testOnPhone(ManagePredictionsScreen, { responses });
testOnPhone(PredictionEditorScreen, editorOptions);

describe('for fans', () => {
  test('an answer is saved on tap, for the revision on screen', async () => {
    const { server } = await renderScreen(PredictionsScreen, { responses });

    await pressControl('Nine');

    expect(server.getRequests(SAVE_ANSWER)[0]?.body).toEqual({ optionIndex: 1, revision: 3 });
    expect(screen.getByLabelText('Nine, your choice')).toBeOnTheScreen();
  });

  test('a failed answer is rolled back', async () => {
    await renderScreen(PredictionsScreen, { responses: { ...responses, [SAVE_ANSWER]: 'networkError' } });

    await pressControl('Nine');

    expect(screen.queryByLabelText('Nine, your choice')).toBeNull();
  });

  test('a resolved prediction shows the result and the crowd', async () => {
    await renderScreen(PredictionsScreen, { responses });

    expect(screen.getByLabelText('Yes, right answer, 75%')).toBeDisabled();
    expect(screen.getByLabelText('No, wrong answer, 25%')).toBeDisabled();
  });

  test('a sport chip hides the other sports', async () => {
    await renderScreen(PredictionsScreen, { responses });

    await pressControl('Volleyball');

    expect(screen.getByText('Conference title?')).toBeOnTheScreen();
    expect(screen.queryByText('How many wins?')).toBeNull();
  });

  test('the record can be shared after the last answer', async () => {
    const { platform } = await renderScreen(PredictionsScreen, { responses });

    await pressControl('Nine');
    await pressControl('Share');

    expect(platform.shareText).toHaveBeenCalledWith('Redcrest Season Predictions: 1 of 2 right');
  });
});

describe('for staff', () => {
  test('only an editable prediction offers Edit', async () => {
    const { onNavigate } = await renderScreen(ManagePredictionsScreen, { responses });

    await pressControl(/^Edit/);

    expect(onNavigate).toHaveBeenCalledWith({ name: 'PredictionEditor', params: { predictionId: 'open' } });
  });

  test('the resolve sheet follows the phone rules', async () => {
    await renderScreen(ManagePredictionsScreen, { responses });

    await pressControl('Resolve: How many wins?');

    expect(findPhoneRuleViolations()).toEqual([]);
  });

  test('a correction needs a different option', async () => {
    const { server } = await renderScreen(ManagePredictionsScreen, { responses });
    await pressControl('Change result: Conference title?');
    expect(screen.getByRole('button', { name: 'Correct the result' })).toBeDisabled();

    await pressControl('No');
    await pressControl('Correct the result');

    expect(server.getRequests(RESOLVE)[0]?.body).toEqual({ optionIndex: 1, revision: 1 });
  });

  test('an edit sends the remaining and added options', async () => {
    const { server } = await renderScreen(PredictionEditorScreen, editorOptions);

    await pressControl('Remove option 1');
    await pressControl('Add an option');
    await typeText('Option 3', 'Eleven');
    await pressControl('Save changes');

    expect(server.getRequests('PUT /managed-predictions/{arcadeGameId}')[0]?.body).toMatchObject({
      options: [{ label: 'Nine' }, { label: 'Ten' }, { label: 'Eleven' }],
    });
  });

  test('a repeated option blocks publishing until it is changed', async () => {
    const { server } = await renderScreen(PredictionEditorScreen, { responses });
    await typeText('Question', 'A bowl game?');
    await typeText('Option 1', 'Yes');
    await typeText('Option 2', 'yes ');
    await pressControl('Publish question');
    expect(screen.getByText('That option is already listed.')).toBeOnTheScreen();

    await typeText('Option 2', 'No');
    await pressControl('Publish question');

    expect(server.getRequests('POST /managed-predictions')).toMatchObject([
      { body: { options: [{ label: 'Yes' }, { label: 'No' }] } },
    ]);
  });

  test('a declined confirmation deletes nothing', async () => {
    const { server, platform } = await renderScreen(PredictionEditorScreen, editorOptions);
    jest.mocked(platform.dialogs.confirm).mockResolvedValue(false);

    await pressControl('Delete question');

    expect(server.getRequests('DELETE /managed-predictions/{arcadeGameId}')).toEqual([]);
  });
});
