import { fireEvent, screen } from '@testing-library/react-native';
import type { PlayerDetail, Roster, RosterPlayer } from '../../api/schema';
import { searchPlayers } from '../../components/teams/playerText';
import { scaleBars } from '../../components/teams/scaleBars';
import {
  findPhoneRuleViolations,
  pressControl,
  renderScreen,
  setOnline,
  testOnPhone,
  typeText,
} from '../../testing';
import { PlayerScreen } from './PlayerScreen';
import { TeamsScreen } from './TeamsScreen';

const receiver: RosterPlayer = {
  id: 'receiver-id',
  name: 'Marcus Oyelaran',
  number: '0',
  position: 'WR',
  positionName: 'Wide Receiver',
  classYear: 'Junior',
  heightInches: 74,
  weightPounds: 198,
  hometown: 'Marietta, GA',
};
const walkOn: RosterPlayer = {
  id: 'walk-on-id',
  name: 'José O’Núñez',
  number: '00',
  position: '',
  positionName: '',
  classYear: '',
  hometown: '',
};
const roster: Roster = {
  players: [receiver, walkOn],
  depthChart: [
    { unit: 'Offense', position: 'WR', positionName: 'Wide Receiver', playerIds: [walkOn.id, receiver.id] },
  ],
};

function buildValues(...values: number[]) {
  return values.map(value => ({ value, text: String(value) }));
}

function buildTeamsOptions(overrides: Partial<Roster> = {}) {
  return { responses: { 'GET /sports/{sportId}/roster': { ...roster, ...overrides } } };
}

function buildPlayerOptions(overrides: Partial<PlayerDetail> = {}) {
  const detail: PlayerDetail = {
    player: receiver,
    sportName: 'Football',
    bio: 'A team captain.',
    onRoster: true,
    highlights: [{ label: 'Yards', value: '612' }],
    statTables: [
      {
        category: 'Receiving',
        seasons: ['2025', '2026'],
        featuredStatisticId: 'receiving_yards',
        statistics: [
          { id: 'receptions', label: 'Catches', abbreviation: 'REC', values: buildValues(55, 41) },
          { id: 'receiving_yards', label: 'Yards', abbreviation: 'YDS', values: buildValues(741, 612) },
        ],
      },
    ],
    ...overrides,
  };
  return { params: { playerId: detail.player.id }, responses: { 'GET /players/{playerId}': detail } };
}

testOnPhone(TeamsScreen, buildTeamsOptions());
testOnPhone(PlayerScreen, buildPlayerOptions());

test.each([
  ["jose o'nunez", [walkOn]],
  ['0', [receiver]],
  ['#00', [walkOn]],
  ['junior wr', [receiver]],
  ['mariet', [receiver]],
  [' ', [receiver, walkOn]],
])('searching for "%s" finds the expected players', (searchText, expectedPlayers) => {
  expect(searchPlayers(roster.players, searchText)).toEqual(expectedPlayers);
});

test('a search without results can be cleared', async () => {
  await renderScreen(TeamsScreen, buildTeamsOptions());
  await typeText('Search the roster', 'nobody');

  await pressControl('Clear search');

  expect(screen.getByText('2 players')).toBeOnTheScreen();
});

test('a roster row opens the player', async () => {
  const { onNavigate } = await renderScreen(TeamsScreen, buildTeamsOptions());

  await pressControl(/Marcus Oyelaran/);

  expect(onNavigate).toHaveBeenCalledWith({ name: 'Player', params: { playerId: receiver.id } });
});

test('a roster that was never opened is available offline', async () => {
  await renderScreen(TeamsScreen, buildTeamsOptions());
  await setOnline(false);

  await pressControl('Volleyball');

  expect(screen.getByText('Marcus Oyelaran')).toBeOnTheScreen();
});

test('the depth chart marks its first player as the starter', async () => {
  await renderScreen(TeamsScreen, buildTeamsOptions());

  await pressControl('Depth chart', 'tab');

  expect(screen.getByRole('button', { name: /José/ })).toHaveTextContent(/Starter/);
});

test('the depth chart follows the phone rules', async () => {
  await renderScreen(TeamsScreen, buildTeamsOptions());

  await pressControl('Depth chart', 'tab');

  expect(findPhoneRuleViolations()).toEqual([]);
});

test('a sport without players says that its roster is still to come', async () => {
  await renderScreen(TeamsScreen, buildTeamsOptions({ players: [], depthChart: [] }));

  expect(screen.getByText('No roster yet')).toBeOnTheScreen();
});

test('the chart switches to the chosen statistic', async () => {
  await renderScreen(PlayerScreen, buildPlayerOptions());

  await pressControl('Catches');

  expect(screen.getByLabelText('Catches by season. 2025: 55, 2026: 41')).toBeOnTheScreen();
});

test('the measured chart follows the phone rules', async () => {
  await renderScreen(PlayerScreen, buildPlayerOptions());

  fireEvent(screen.getByLabelText(/^Yards by season/), 'layout', { nativeEvent: { layout: { width: 329 } } });

  expect(findPhoneRuleViolations()).toEqual([]);
});

test('VoiceOver reads the stat table by season, newest first', async () => {
  await renderScreen(PlayerScreen, buildPlayerOptions());

  expect(
    screen.getByLabelText('Receiving. 2026: Catches 41, Yards 612. 2025: Catches 55, Yards 741'),
  ).toBeOnTheScreen();
});

test('a player with only a name follows the phone rules', async () => {
  await renderScreen(
    PlayerScreen,
    buildPlayerOptions({ player: { ...walkOn, number: '' }, bio: '', highlights: [], statTables: [] }),
  );

  expect(screen.getByText('No stats yet')).toBeOnTheScreen();
  expect(findPhoneRuleViolations()).toEqual([]);
});

test('the bar of a negative value is below the zero line', () => {
  expect(scaleBars([75, -25], 100)).toEqual([
    { top: 0, height: 75 },
    { top: 75, height: 25 },
  ]);
});

test('the bars are at the bottom when every value is zero', () => {
  expect(scaleBars([0], 100)).toEqual([{ top: 98, height: 2 }]);
});
