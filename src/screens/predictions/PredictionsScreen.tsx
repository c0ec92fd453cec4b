import { ArcadeGameLayout } from '../../components/arcade/ArcadeGameLayout';
import { ResultActions } from '../../components/arcade/ResultActions';
import { PredictionBoard } from '../../components/predictions/PredictionBoard';
import { buildShareMessage } from '../../components/predictions/predictionFormat';
import { QueryView, SkeletonBlocks } from '../../components/ui';
import { useAnswerPrediction, usePredictions } from '../../hooks/predictions/usePredictions';

export function PredictionsScreen() {
  const query = usePredictions();
  const answerQueue = useAnswerPrediction();
  const hasUnansweredQuestions = query.data?.items.some(({ state, answer }) => state === 'open' && !answer);

  return (
    <ArcadeGameLayout
      kind="prediction"
      session={answerQueue.session}
      onRefresh={query.refetch}
      footer={
        query.data &&
        !hasUnansweredQuestions && (
          <ResultActions kind="prediction" shareMessage={buildShareMessage(query.data.record)} />
        )
      }
    >
      <QueryView query={query} skeleton={<SkeletonBlocks heights={[80, [34, 34, 34], 24, 280, 220]} />}>
        {list => <PredictionBoard list={list} answerQueue={answerQueue} />}
      </QueryView>
    </ArcadeGameLayout>
  );
}
