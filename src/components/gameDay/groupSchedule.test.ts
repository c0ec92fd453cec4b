import type { Game } from '../../api/schema';
import { buildGame, buildTeam } from '../../testing/gameFixtures';
import { groupSchedule } from './groupSchedule';

const TODAY = '2026-10-16';

function listItemNames(games: Game[]): string[] {
  return groupSchedule(games, TODAY).map(item =>
    item.kind === 'header' ? `# ${item.section}` : item.game.id,
  );
}

test('games fall into sections, with the university first and the latest result on top', () => {
  const games = [
    buildGame({ id: 'opener', startAt: '2026-09-05T12:00', status: 'final' }),
    buildGame({ id: 'last', startAt: '2026-10-10T12:00', status: 'final' }),
    buildGame({ id: 'overnight', startAt: '2026-10-15T23:00', status: 'live', home: buildTeam('Mesa') }),
    buildGame({ id: 'tonight', startAt: '2026-10-16T19:00' }),
    buildGame({ id: 'other', startAt: '2026-10-17T12:00', home: buildTeam('Mesa') }),
    buildGame({ id: 'next', startAt: '2026-10-24T12:00' }),
  ];

  expect(listItemNames(games)).toEqual([
    '# today',
    'tonight',
    'overnight',
    '# upcoming',
    'next',
    '# results',
    'last',
    'opener',
    '# others',
    'other',
  ]);
});

test('a Saturday game with time TBA stays on Saturday where its placeholder start is on Friday', () => {
  const game = buildGame({ isTimeTba: true, startDate: '2026-10-17', startAt: '2026-10-16T23:00' });

  expect(listItemNames([game])).toEqual(['# upcoming', game.id]);
});
