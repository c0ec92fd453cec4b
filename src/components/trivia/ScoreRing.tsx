import { ProgressRing } from '../arcade/ProgressRing';
import { Text } from '../ui';

export function ScoreRing({ score, maxScore }: { score: number; maxScore: number }) {
  return (
    <ProgressRing
      aria-label={`${score} of ${maxScore} correct`}
      fraction={score / maxScore}
      size={160}
      strokeWidth={14}
      color="violet"
    >
      <Text variant="hero" allowFontScaling={false}>
        {score}/{maxScore}
      </Text>
    </ProgressRing>
  );
}
