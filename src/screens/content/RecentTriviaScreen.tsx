import { useState } from 'react';
import type { RecentTrivia } from '../../api/schema';
import { banks } from '../../components/content/banks';
import { DayPicker } from '../../components/content/DayPicker';
import { VoidableQuestion } from '../../components/content/VoidableQuestion';
import { ActionCardsSkeleton, EmptyState, OfflineNotice, QueryView, Screen, Text } from '../../components/ui';
import { useRecentTrivia } from '../../hooks/content/useRecentTrivia';

const { icon, color } = banks.questions;

function RecentGames({ games }: { games: RecentTrivia[] }) {
  const [pickedDate, setPickedDate] = useState<string>();
  const game = games.find(({ date }) => date === pickedDate) ?? games[0];
  if (!game) {
    return (
      <EmptyState
        icon={icon}
        color={color}
        title="No trivia this week"
        message="A day shows up here once a fan opens the arcade."
      />
    );
  }
  return (
    <>
      <DayPicker dates={games.map(({ date }) => date).reverse()} value={game.date} onChange={setPickedDate} />
      <Text variant="caption" color="muted">
        Voiding a bad question pays everyone who answered it and takes it out of the bank.
      </Text>
      <OfflineNotice action="void a question" />
      {game.questions.map((question, index) => (
        <VoidableQuestion
          key={`${game.id}:${index}`}
          gameId={game.id}
          questionIndex={index}
          question={question}
        />
      ))}
    </>
  );
}

export function RecentTriviaScreen() {
  const query = useRecentTrivia();
  return (
    <Screen title="Recent trivia" tint={color} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<ActionCardsSkeleton leading="none" buttonCount={1} />}>
        {games => <RecentGames games={games} />}
      </QueryView>
    </Screen>
  );
}
