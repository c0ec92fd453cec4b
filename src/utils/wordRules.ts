import type { WordGame, WordGuess, WordLetterState } from '../api/schema';
import { formatDate } from './time';

export const WORD_LENGTH = 5;
export const MAX_GUESS_COUNT = 6;

const STATE_PRECEDENCE: Record<WordLetterState, number> = { absent: 0, present: 1, correct: 2 };
const STATE_DESCRIPTIONS: Record<WordLetterState, string> = {
  absent: 'not in the word',
  present: 'in another spot',
  correct: 'right spot',
};
const STANDARD_SQUARES: Record<WordLetterState, string> = { absent: '⬛', present: '🟨', correct: '🟩' };
const HIGH_CONTRAST_SQUARES: Record<WordLetterState, string> = { absent: '⬛', present: '🔵', correct: '🟧' };

export type KeyStates = Partial<Record<string, WordLetterState>>;

/** Returns the most informative state that each guessed letter has had. */
export function computeKeyStates(guesses: WordGuess[]): KeyStates {
  const keyStates: KeyStates = {};
  for (const { word, states } of guesses) {
    states.forEach((state, index) => {
      const letter = word.charAt(index);
      if (STATE_PRECEDENCE[state] >= STATE_PRECEDENCE[keyStates[letter] ?? 'absent'])
        keyStates[letter] = state;
    });
  }
  return keyStates;
}

/** Returns the reason, in a fan's words, that `letters` cannot be submitted. */
export function findGuessError(letters: string, guesses: WordGuess[]): string | undefined {
  if (letters.length < WORD_LENGTH) return 'Not enough letters';
  return guesses.some(({ word }) => word === letters) ? 'You already tried that word' : undefined;
}

export function describeLetter(letter: string, state: WordLetterState | undefined): string {
  return state ? `${letter}, ${STATE_DESCRIPTIONS[state]}` : letter;
}

export function describeGuess({ word, states }: WordGuess): string {
  return states.map((state, index) => describeLetter(word.charAt(index), state)).join('. ');
}

export function buildWordShareMessage({ date, guesses, result }: WordGame, isHighContrast: boolean): string {
  const squares = isHighContrast ? HIGH_CONTRAST_SQUARES : STANDARD_SQUARES;
  const score = `${result?.solved ? guesses.length : 'X'}/${MAX_GUESS_COUNT}`;
  const rows = guesses.map(({ states }) => states.map(state => squares[state]).join(''));
  return [`Redcrest Word Game, ${formatDate(date, 'monthDay')}: ${score}`, ...rows].join('\n');
}
