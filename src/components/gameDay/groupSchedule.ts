import type { Game } from '../../api/schema';
import { formatGameDay } from '../../utils/gameFormat';

export const sectionTitles = {
  today: 'Today',
  upcoming: 'Coming up',
  results: 'Results',
  others: 'Around the country',
};

type ScheduleSection = keyof typeof sectionTitles;

export type ScheduleItem =
  { kind: 'header'; section: ScheduleSection } | { kind: 'game'; game: Game; index: number; count: number };

function getSection(game: Game, today: string): ScheduleSection {
  const day = formatGameDay(game, 'isoDate');
  if (game.status === 'live' || day === today) return 'today';
  if (!game.involvesUniversity) return 'others';
  return game.status === 'final' || day < today ? 'results' : 'upcoming';
}

/** Turns games in start order into list items. The university's come first, and results are newest first. */
export function groupSchedule(games: Game[], today: string): ScheduleItem[] {
  const orderedGames = [
    ...games.filter(game => game.involvesUniversity),
    ...games.filter(game => !game.involvesUniversity),
  ];
  return (Object.keys(sectionTitles) as ScheduleSection[]).flatMap((section): ScheduleItem[] => {
    const sectionGames = orderedGames.filter(game => getSection(game, today) === section);
    const count = sectionGames.length;
    if (count === 0) return [];
    if (section === 'results') sectionGames.reverse();
    return [
      { kind: 'header', section },
      ...sectionGames.map((game, index) => ({ kind: 'game' as const, game, index, count })),
    ];
  });
}
