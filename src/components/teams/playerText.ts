import type { RosterPlayer } from '../../api/schema';
import { normalizeSearchText } from '../../utils/text';

const INCHES_PER_FOOT = 12;

/** Formats 74 as 6′2″. */
export function formatHeight(heightInches: number): string {
  return `${Math.floor(heightInches / INCHES_PER_FOOT)}′${heightInches % INCHES_PER_FOOT}″`;
}

/** Keeps the players for whom each term is the jersey number, or starts a word of their other details. */
export function searchPlayers(players: RosterPlayer[], searchText: string): RosterPlayer[] {
  const terms = normalizeSearchText(searchText.replace('#', '')).split(' ');
  return players.filter(({ number, name, position, positionName, classYear, hometown }) => {
    const details = [name, position, positionName, classYear, hometown].join(' ');
    const words = normalizeSearchText(details).split(/[ /]/);
    return terms.every(term =>
      /^\d+$/.test(term) ? term === number : words.some(word => word.startsWith(term)),
    );
  });
}
