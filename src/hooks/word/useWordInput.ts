import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { WordGame } from '../../api/schema';
import { usePlatform } from '../../platform';
import { getErrorMessage } from '../../utils/errors';
import { findGuessError, WORD_LENGTH } from '../../utils/wordRules';
import { useGuessWord } from './useWordGame';

interface Draft {
  rowIndex: number;
  letters: string;
  errorMessage?: string;
}

/** Holds the letters of the current row and submits them. They stay until the row holds an accepted guess. */
export function useWordInput(game: WordGame, onRejected: () => void) {
  const { triggerHaptic } = usePlatform();
  const { move, session } = useGuessWord(game.id);
  const rowIndex = game.guesses.length;
  const emptyDraft: Draft = { rowIndex, letters: '' };
  const [draft, setDraft] = useState(emptyDraft);
  const { letters, errorMessage } = draft.rowIndex === rowIndex ? draft : emptyDraft;
  const acceptsInput = !move.isPending && !game.result;

  function changeLetters(newLetters: string) {
    if (!acceptsInput || newLetters === letters) return;
    triggerHaptic('selection');
    setDraft({ rowIndex, letters: newLetters });
  }

  function rejectGuess(message: string) {
    setDraft({ rowIndex, letters, errorMessage: message });
    AccessibilityInfo.announceForAccessibility(message);
    triggerHaptic('warning');
    onRejected();
  }

  function submitGuess() {
    if (!acceptsInput) return;
    const guessError = findGuessError(letters, game.guesses);
    if (guessError) return rejectGuess(guessError);
    triggerHaptic('impact');
    setDraft({ rowIndex, letters });
    move.mutate(letters, { onError: error => rejectGuess(getErrorMessage(error)) });
  }

  return {
    letters,
    errorMessage,
    session,
    isSubmitting: move.isPending,
    addLetter: (letter: string) => changeLetters((letters + letter).slice(0, WORD_LENGTH)),
    deleteLetter: () => changeLetters(letters.slice(0, -1)),
    submitGuess,
  };
}
