import { ShootingStarIcon } from 'phosphor-react-native/src/icons/ShootingStar';
import { PredictionForm } from '../../components/predictions/PredictionForm';
import { EmptyState, FormSkeleton, QueryView, Screen } from '../../components/ui';
import { useManagedPredictions } from '../../hooks/predictions/useManagedPredictions';
import { useRevalidatedQuery } from '../../hooks/useRevalidatedQuery';
import type { ScreenProps } from '../../navigation/types';

function StoredPredictionForm({ predictionId }: { predictionId: string }) {
  const query = useRevalidatedQuery(useManagedPredictions());
  const stored = query.data?.items.find(({ prediction }) => prediction.id === predictionId);
  if (stored) return <PredictionForm prediction={stored.prediction} />;

  return (
    <Screen title="Edit question">
      <QueryView
        query={query}
        skeleton={<FormSkeleton fields={['chips', 'paragraph', 'line', 'line', 'line']} />}
      >
        {() => (
          <EmptyState
            icon={ShootingStarIcon}
            color="pink"
            title="Question not found"
            message="It may have been deleted."
          />
        )}
      </QueryView>
    </Screen>
  );
}

export function PredictionEditorScreen({ route }: ScreenProps<'PredictionEditor'>) {
  const predictionId = route.params?.predictionId;
  return predictionId ? (
    <StoredPredictionForm key={predictionId} predictionId={predictionId} />
  ) : (
    <PredictionForm />
  );
}
