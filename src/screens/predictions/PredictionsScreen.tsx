import { ArcadeGameLayout } from '../../components/arcade/ArcadeGameLayout';
import { ResultActions } from '../../components/arcade/ResultActions';
import { PredictionBoard } from '../../components/predictions/PredictionBoard';
import { buildPredictionShareMessage } from '../../components/predictions/predictionFormat';
import { PredictionsSkeleton } from '../../components/predictions/PredictionsSkeleton';
import { QueryView } from '../../components/ui';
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
          <ResultActions kind="prediction" shareMessage={buildPredictionShareMessage(query.data.record)} />
        )
      }
    >
      <QueryView query={query} skeleton={<PredictionsSkeleton />}>
        {list => <PredictionBoard list={list} answerQueue={answerQueue} />}
      </QueryView>
    </ArcadeGameLayout>
  );
}
