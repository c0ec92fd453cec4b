import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { ShootingStarIcon } from 'phosphor-react-native/src/icons/ShootingStar';
import { useState } from 'react';
import type { ManagedPrediction } from '../../api/schema';
import { ManagedPredictionCard } from '../../components/predictions/ManagedPredictionCard';
import { PredictionSection } from '../../components/predictions/PredictionSection';
import { ResolveSheet } from '../../components/predictions/ResolveSheet';
import {
  ActionCardsSkeleton,
  Button,
  EmptyState,
  OfflineNotice,
  QueryView,
  Screen,
  SheetPresence,
} from '../../components/ui';
import { useManagedPredictions } from '../../hooks/predictions/useManagedPredictions';
import type { ScreenProps } from '../../navigation/types';

const sections = [
  { state: 'locked', title: 'Waiting for a result' },
  { state: 'open', title: 'Open' },
  { state: 'resolved', title: 'Resolved' },
] as const;

export function ManagePredictionsScreen({ navigation }: ScreenProps<'ManagePredictions'>) {
  const query = useManagedPredictions();
  const [selectedId, setSelectedId] = useState<string>();
  const selected = query.data?.items.find(({ prediction }) => prediction.id === selectedId)?.prediction;

  const renderCard = (item: ManagedPrediction) => (
    <ManagedPredictionCard
      key={item.prediction.id}
      item={item}
      onResolve={() => setSelectedId(item.prediction.id)}
    />
  );
  const footer = query.data && (
    <>
      <OfflineNotice action="manage predictions" />
      <Button
        label="New question"
        icon={PlusIcon}
        requiresNetwork
        onPress={() => navigation.navigate('PredictionEditor')}
      />
    </>
  );

  return (
    <>
      <Screen title="Manage predictions" footer={footer} onRefresh={query.refetch}>
        <QueryView
          query={query}
          skeleton={<ActionCardsSkeleton leading="none" trailing="badge" buttonCount={2} />}
        >
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState
                icon={ShootingStarIcon}
                color="pink"
                title="No questions yet"
                message="Ask fans how a season will turn out, then come back to resolve it."
              />
            ) : (
              sections.map(({ state, title }) => (
                <PredictionSection key={state} title={title}>
                  {items.filter(({ prediction }) => prediction.state === state).map(renderCard)}
                </PredictionSection>
              ))
            )
          }
        </QueryView>
      </Screen>
      <SheetPresence>
        {selected && (
          <ResolveSheet
            key={selected.revision}
            prediction={selected}
            onClose={() => setSelectedId(undefined)}
          />
        )}
      </SheetPresence>
    </>
  );
}
