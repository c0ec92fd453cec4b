import { BrainIcon } from 'phosphor-react-native/src/icons/Brain';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { FootballHelmetIcon } from 'phosphor-react-native/src/icons/FootballHelmet';
import { ShootingStarIcon } from 'phosphor-react-native/src/icons/ShootingStar';
import { SquaresFourIcon } from 'phosphor-react-native/src/icons/SquaresFour';
import { SwordIcon } from 'phosphor-react-native/src/icons/Sword';
import { UserFocusIcon } from 'phosphor-react-native/src/icons/UserFocus';
import type { ArcadeGameKind } from '../../api/schema';
import type { ColorToken } from '../../styles';
import type { IconSource } from '../ui';

interface ArcadeGameInfo {
  title: string;
  route: 'Trivia' | 'Word' | 'NamePlayer' | 'Poll' | 'Pickem' | 'Showdown' | 'Predictions';
  section: 'today' | 'compete';
  color: ColorToken;
  icon: IconSource;
  /** Follows a coin on the tile. */
  award: string;
  awardRule: string;
  /** Follows the number of games that earned coins, where that number is a record. */
  winLabel?: string;
  instructions: string[];
}

/** The games in display order. */
export const arcadeGames: Record<ArcadeGameKind, ArcadeGameInfo> = {
  trivia: {
    title: 'Daily Trivia',
    route: 'Trivia',
    section: 'today',
    color: 'violet',
    icon: BrainIcon,
    award: 'Up to 50',
    awardRule: '10 coins for each right answer',
    instructions: [
      'Every fan gets the same five questions each day.',
      'Tap an answer to lock it in. There is no clock and no second try.',
      'New questions arrive at midnight, campus time.',
    ],
  },
  word: {
    title: 'Word Game',
    route: 'Word',
    section: 'today',
    color: 'green',
    icon: SquaresFourIcon,
    award: '20',
    awardRule: '20 coins for solving it',
    winLabel: 'solved',
    instructions: [
      "Find the day's five-letter sports word in six tries.",
      'After each guess, the tiles show which letters are in the right spot, which belong elsewhere, and which are out.',
      "A guess that isn't in our dictionary doesn't cost a try.",
    ],
  },
  nameplayer: {
    title: 'Name the Player',
    route: 'NamePlayer',
    section: 'today',
    color: 'orange',
    icon: UserFocusIcon,
    award: '10',
    awardRule: '10 coins for the right name',
    winLabel: 'named',
    instructions: [
      'One Cardinal from any of our rosters is the mystery player.',
      'You start with three clues. Each wrong guess unlocks another.',
      'Search the rosters and pick a name. You get three guesses.',
    ],
  },
  poll: {
    title: 'Fan Poll',
    route: 'Poll',
    section: 'today',
    color: 'cyan',
    icon: ChartBarIcon,
    award: '5',
    awardRule: '5 coins for voting',
    instructions: [
      'There is one question a day, and no wrong answer.',
      'Your vote is final.',
      'Vote to see where other fans stand.',
    ],
  },
  pickem: {
    title: "Pick'em",
    route: 'Pickem',
    section: 'compete',
    color: 'blue',
    icon: FootballHelmetIcon,
    award: '15 a pick',
    awardRule: '15 coins for each winner you pick',
    winLabel: 'right',
    instructions: [
      'Pick the winners of up to ten games a week.',
      'Change a pick as often as you like until that game starts.',
      'Coins arrive at the final. A tie, or a game that is canceled or moved out of the week, voids the pick.',
    ],
  },
  showdown: {
    title: 'Showdown',
    route: 'Showdown',
    section: 'compete',
    color: 'red',
    icon: SwordIcon,
    award: '25',
    awardRule: '25 coins for a win',
    winLabel: 'won',
    instructions: [
      'Once a day, take a quick match or challenge a fan by handle.',
      'You both answer the same five questions whenever you like, with 20 seconds for each.',
      'Most right answers wins, then the faster time. An exact tie, or none right, pays nothing.',
      'If no opponent has played by midnight, you win with four or more right.',
    ],
  },
  prediction: {
    title: 'Season Predictions',
    route: 'Predictions',
    section: 'compete',
    color: 'pink',
    icon: ShootingStarIcon,
    award: '50 each',
    awardRule: '50 coins for each right call',
    winLabel: 'right',
    instructions: [
      'Call how each season will turn out.',
      'Change your mind as often as you like until the question locks.',
      'Coins arrive when the season closes.',
    ],
  },
};

export const arcadeGameKinds = Object.keys(arcadeGames) as ArcadeGameKind[];

export function sortByGameOrder<Item extends { kind: ArcadeGameKind }>(items: Item[]): Item[] {
  return arcadeGameKinds.flatMap(kind => items.filter(item => item.kind === kind));
}
