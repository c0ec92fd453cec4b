import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';
import type { AssistantExchange, AssistantStatus, CatchUp } from '../../api/schema';
import { useActivityReports } from '../../hooks/assistant/useActivityReports';
import {
  advanceTime,
  findPhoneRuleViolations,
  pressControl,
  ProblemResponse,
  renderScreen,
  setAppState,
  setOnline,
  testOnPhone,
  typeText,
  type Responses,
} from '../../testing';
import { MINUTE_MS } from '../../utils/time';
import { AssistantScreen } from './AssistantScreen';
import { CatchUpScreen } from './CatchUpScreen';
import { HistoryNoteScreen } from './HistoryNoteScreen';

const INPUT_LABEL = 'Ask about the Cardinals';
const QUESTION = 'Who do we play next?';

const status: AssistantStatus = {
  dailyLimit: 10,
  premiumDailyLimit: 100,
  remainingCount: 7,
  resetsAt: '2026-10-17T04:00:00Z',
  suggestedQuestions: [QUESTION],
};

function buildExchange(question: string, answer: string): AssistantExchange {
  const message = { userId: 'fan', createdAt: '2026-10-16T19:00:00Z' };
  return {
    question: { ...message, id: question, role: 'user', text: question },
    answer: { ...message, id: answer, role: 'assistant', text: answer },
    sources: [{ kind: 'standings', label: 'Standings', path: 'games/lakeview', asOf: '2020-10-15' }],
  };
}

describe('assistant', () => {
  const responses: Responses = {
    'GET /assistant': status,
    'GET /assistant/messages': { items: [buildExchange('How good is Lakeview?', 'Lakeview is 4–2.')] },
    'POST /assistant/messages': 'noResponse',
  };

  function renderAssistant(overrides: Responses = {}) {
    return renderScreen(AssistantScreen, { responses: { ...responses, ...overrides } });
  }

  async function sendQuestion(): Promise<void> {
    await typeText(INPUT_LABEL, QUESTION);
    await pressControl('Send');
  }

  testOnPhone(AssistantScreen, { responses });

  test('the input appears only after a first-time fan agrees', async () => {
    await renderAssistant({ 'GET /assistant/messages': { items: [] } });
    expect(screen.queryByLabelText(INPUT_LABEL)).toBeNull();

    await pressControl('Agree and continue');

    expect(screen.getByLabelText(INPUT_LABEL)).toBeOnTheScreen();
  });

  test('the welcome follows the phone rules', async () => {
    await renderAssistant({ 'GET /assistant/messages': { items: [] } });

    expect(findPhoneRuleViolations()).toEqual([]);
  });

  test('an "as of" date from another year includes the year', async () => {
    await renderAssistant();

    expect(screen.getByText('Standings as of Oct 15, 2020')).toBeOnTheScreen();
  });

  test('a suggestion is sent with one tap and shows the typing state', async () => {
    const { server } = await renderAssistant();

    await pressControl(QUESTION);

    expect(server.getRequests('POST /assistant/messages')).toMatchObject([{ body: { text: QUESTION } }]);
    expect(screen.getByLabelText('Redcrest is typing')).toBeOnTheScreen();
  });

  test('an answer is shown and announced before the conversation reloads', async () => {
    const { server } = await renderAssistant({
      'POST /assistant/messages': buildExchange(QUESTION, 'Harbor.'),
    });
    server.setResponses({ 'GET /assistant/messages': 'noResponse' });

    await sendQuestion();

    expect(screen.getByText('Harbor.')).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Harbor.');
  });

  test('a failed question returns to the input', async () => {
    await renderAssistant({ 'POST /assistant/messages': new ProblemResponse(503, 'assistant_unavailable') });

    await sendQuestion();

    expect(screen.getByText('The assistant is unavailable, try again')).toBeOnTheScreen();
    expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue(QUESTION);
  });

  test('a retry repeats the idempotency key', async () => {
    const { server } = await renderAssistant({ 'POST /assistant/messages': 'networkError' });
    await sendQuestion();

    await pressControl('Retry');

    const keys = server
      .getRequests('POST /assistant/messages')
      .map(({ headers }) => headers['Idempotency-Key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  test('the limit notice offers a free fan the paywall', async () => {
    const { onNavigate } = await renderAssistant({ 'GET /assistant': { ...status, remainingCount: 0 } });

    await pressControl('Go Premium');

    expect(onNavigate).toHaveBeenCalledWith({ name: 'Paywall', params: { nextPath: '/assistant' } });
  });

  test('the limit notice of a premium fan has no offer', async () => {
    await renderAssistant({ 'GET /assistant': { ...status, dailyLimit: 100, remainingCount: 0 } });

    expect(screen.getByText(/all 100 of today's questions/)).toBeOnTheScreen();
    expect(screen.queryByText(/Premium/)).toBeNull();
  });

  test('sending is disabled offline', async () => {
    await renderAssistant();
    await typeText(INPUT_LABEL, QUESTION);

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('history note', () => {
  testOnPhone(HistoryNoteScreen, {
    params: { noteId: 'bell' },
    responses: {
      'GET /history-notes/{noteId}': {
        id: 'bell',
        title: 'The bell',
        text: 'Cast in 1926.',
        asOf: '2026-08-01',
      },
    },
  });
});

describe('catch-up', () => {
  const recap: CatchUp = {
    since: '2026-10-14T00:14:00Z',
    isSummarized: true,
    bullets: [
      { kind: 'news', text: 'A visit is set.', sourceLabel: 'Insider', path: 'news/1', locked: true },
    ],
  };
  const responses: Responses = { 'POST /catch-up': recap };

  testOnPhone(CatchUpScreen, { responses });

  test('a locked bullet closes the sheet and opens the paywall', async () => {
    const { onNavigate } = await renderScreen(CatchUpScreen, { responses });

    await pressControl(/A visit is set/, 'link');

    expect(screen.queryByText('While you were out')).toBeNull();
    expect(onNavigate).toHaveBeenCalledWith({ name: 'Paywall', params: { nextPath: '/news/1' } });
  });

  test('an empty recap says that nothing is new', async () => {
    await renderScreen(CatchUpScreen, { responses: { 'POST /catch-up': { ...recap, bullets: [] } } });

    expect(screen.getByText("You're all caught up")).toBeOnTheScreen();
  });

  test('returning to the foreground requests no second recap', async () => {
    const { server } = await renderScreen(CatchUpScreen, { responses });

    await setAppState('background');
    await advanceTime(MINUTE_MS);
    await setAppState('active');

    expect(server.getRequests('POST /catch-up')).toHaveLength(1);
  });
});

describe('activity reports', () => {
  function ActivityReporter() {
    useActivityReports();
    return null;
  }

  async function launchApp(state: 'active' | 'background'): Promise<() => number> {
    AppState.currentState = state;
    const { server } = await renderScreen(ActivityReporter, {
      responses: { 'POST /me/activity': undefined },
    });
    return () => server.getRequests('POST /me/activity').length;
  }

  test('are sent at launch and every five minutes', async () => {
    const countReports = await launchApp('active');

    await advanceTime(11 * MINUTE_MS);

    expect(countReports()).toBe(3);
  });

  test('are sent on leaving and on returning, but not in between', async () => {
    const countReports = await launchApp('active');

    await setAppState('background');
    await advanceTime(11 * MINUTE_MS);
    expect(countReports()).toBe(2);
    await setAppState('active');
    expect(countReports()).toBe(3);
  });

  test('are not sent by a launch in the background', async () => {
    const countReports = await launchApp('background');

    expect(countReports()).toBe(0);
  });
});
