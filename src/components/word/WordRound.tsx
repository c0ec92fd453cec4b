import { useContext, useRef } from 'react';
import type { WordGame } from '../../api/schema';
import { useGuessReveal } from '../../hooks/word/useGuessReveal';
import { HighContrastContext } from '../../hooks/word/useHighContrast';
import { useWordInput } from '../../hooks/word/useWordInput';
import { buildWordShareMessage, computeKeyStates } from '../../utils/wordRules';
import { ArcadeGameLayout } from '../arcade/ArcadeGameLayout';
import { ResultActions } from '../arcade/ResultActions';
import type { ShakeHandle } from '../arcade/ShakeView';
import { WordBoard } from './WordBoard';
import { WordHelp } from './WordHelp';
import { WordKeyboard } from './WordKeyboard';
import { WordStatusLine } from './WordStatusLine';
import { WordSummary } from './WordSummary';

export function WordRound({ game, loadNewGame }: { game: WordGame; loadNewGame(): unknown }) {
  const isHighContrast = useContext(HighContrastContext);
  const currentRowRef = useRef<ShakeHandle>(null);
  const input = useWordInput(game, () => currentRowRef.current?.startShake());
  const reveal = useGuessReveal(game);
  const layoutProps = {
    kind: 'word' as const,
    session: input.session,
    day: { locksAt: game.locksAt, loadNewGame },
    defersCelebration: reveal.isAnimating,
    helpContent: <WordHelp />,
  };

  if (game.result && reveal.showsResult) {
    return (
      <ArcadeGameLayout
        {...layoutProps}
        footer={<ResultActions kind="word" shareMessage={buildWordShareMessage(game, isHighContrast)} />}
      >
        <WordSummary game={game} result={game.result} session={input.session} />
      </ArcadeGameLayout>
    );
  }

  return (
    <ArcadeGameLayout
      {...layoutProps}
      scrolls={false}
      footer={
        <WordKeyboard
          keyStates={computeKeyStates(reveal.revealedGuesses)}
          onLetter={input.addLetter}
          onDelete={input.deleteLetter}
          onEnter={input.submitGuess}
        />
      }
    >
      <WordStatusLine errorMessage={input.errorMessage} isSubmitting={input.isSubmitting} />
      <WordBoard
        guesses={game.guesses}
        typedLetters={input.letters}
        isWinRevealed={reveal.isWinRevealed}
        currentRowRef={currentRowRef}
      />
    </ArcadeGameLayout>
  );
}
