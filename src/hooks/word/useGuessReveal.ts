import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { WordGame } from '../../api/schema';
import { usePlatform } from '../../platform';
import { describeGuess } from '../../utils/wordRules';
import { ROW_FLIP_DURATION_MS } from './useTileAnimation';

const RESULT_DELAY_MS = 1100;

/** Delays the key colors, the haptic and the result until the newest row has flipped. */
export function useGuessReveal({ guesses, result }: WordGame) {
  const { triggerHaptic } = usePlatform();
  const flipDurationMs = useReducedMotion() ? 0 : ROW_FLIP_DURATION_MS;
  const [revealedCount, setRevealedCount] = useState(guesses.length);
  const [showsResult, setShowsResult] = useState(result !== undefined);
  const isFlipping = revealedCount < guesses.length;
  const isOutcomeRevealed = result !== undefined && !isFlipping;

  useEffect(() => {
    const newestGuess = guesses[guesses.length - 1];
    if (!isFlipping || !newestGuess) return;
    const timeout = setTimeout(() => {
      setRevealedCount(guesses.length);
      if (result) triggerHaptic(result.solved ? 'success' : 'error');
      AccessibilityInfo.announceForAccessibility(
        result
          ? `${result.solved ? 'Solved' : 'Out of tries'}. The word is ${result.word}.`
          : describeGuess(newestGuess),
      );
    }, flipDurationMs);
    return () => clearTimeout(timeout);
  }, [flipDurationMs, guesses, isFlipping, result, triggerHaptic]);

  useEffect(() => {
    if (!isOutcomeRevealed || showsResult) return;
    const timeout = setTimeout(() => setShowsResult(true), RESULT_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isOutcomeRevealed, showsResult]);

  return {
    revealedGuesses: guesses.slice(0, revealedCount),
    isWinRevealed: isOutcomeRevealed && result.solved,
    isAnimating: isFlipping || (isOutcomeRevealed && !showsResult),
    showsResult,
  };
}
