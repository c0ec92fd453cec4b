import type { BankName } from '../../api/schema';
import type { ColorToken } from '../../styles';
import { arcadeGames } from '../arcade/arcadeGames';
import type { IconSource } from '../ui';

interface BankInfo {
  title: string;
  itemName: string;
  /** Names the games that draw from the bank. */
  gameTitle: string;
  icon: IconSource;
  color: ColorToken;
}

const { trivia, word, poll } = arcadeGames;

export const banks: Record<BankName, BankInfo> = {
  questions: {
    title: 'Questions',
    itemName: 'question',
    gameTitle: 'Trivia and Showdown',
    icon: trivia.icon,
    color: trivia.color,
  },
  words: { title: 'Words', itemName: 'word', gameTitle: word.title, icon: word.icon, color: word.color },
  polls: { title: 'Polls', itemName: 'poll', gameTitle: poll.title, icon: poll.icon, color: poll.color },
};
