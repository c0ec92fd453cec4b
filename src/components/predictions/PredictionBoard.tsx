import { ShootingStarIcon } from 'phosphor-react-native/src/icons/ShootingStar';
import { useState } from 'react';
import type { Prediction, PredictionList } from '../../api/schema';
import type { useAnswerPrediction } from '../../hooks/predictions/usePredictions';
import { useSports } from '../../hooks/sports/useSports';
import { arcadeGames } from '../arcade/arcadeGames';
import { RecordStats } from '../pickem/RecordStats';
import { buildSportFilterOptions } from '../sports/sportOptions';
import { ChipPicker, EmptyState } from '../ui';
import { PredictionCard } from './PredictionCard';
import { PredictionSection } from './PredictionSection';

const sections = [
  { state: 'open', title: 'Open', detail: arcadeGames.prediction.awardRule },
  { state: 'locked', title: 'Locked', detail: 'Settled when the season closes' },
  { state: 'resolved', title: 'Results', detail: undefined },
] as const;

interface PredictionBoardProps {
  list: PredictionList;
  answerQueue: ReturnType<typeof useAnswerPrediction>;
}

/** The fan's record, a sport filter, and the predictions by state. */
export function PredictionBoard({ list: { items, record }, answerQueue }: PredictionBoardProps) {
  const [chosenSportId, setChosenSportId] = useState<string>();
  const sports = (useSports().data ?? []).filter(({ id }) => items.some(item => item.sportId === id));
  if (items.length === 0) {
    return (
      <EmptyState
        icon={ShootingStarIcon}
        color="pink"
        title="No predictions yet"
        message="Questions open before each season. Check back to call how it ends."
      />
    );
  }

  const sportId = sports.find(({ id }) => id === chosenSportId)?.id;
  const shownItems = items.filter(item => !sportId || item.sportId === sportId);
  const renderCard = (prediction: Prediction) => (
    <PredictionCard
      key={prediction.id}
      prediction={prediction}
      pendingIndex={answerQueue.getPendingPick(prediction.id)?.optionIndex}
      onAnswer={optionIndex =>
        answerQueue.enqueuePick(prediction.id, { optionIndex, revision: prediction.revision })
      }
    />
  );

  return (
    <>
      <RecordStats record={record} />
      {sports.length > 1 && (
        <ChipPicker options={buildSportFilterOptions(sports)} value={sportId} onChange={setChosenSportId} />
      )}
      {sections.map(({ state, title, detail }) => (
        <PredictionSection key={state} title={title} detail={detail}>
          {shownItems.filter(item => item.state === state).map(renderCard)}
        </PredictionSection>
      ))}
    </>
  );
}
