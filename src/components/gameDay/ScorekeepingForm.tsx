import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import type { Game, GameStatus } from '../../api/schema';
import { useScorekeeping } from '../../hooks/gameDay/useScorekeeping';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePlatform } from '../../platform';
import { describeGame, gameStatusLabels } from '../../utils/gameFormat';
import { Button, ChipPicker, Icon, ListRow, OfflineNotice, Row, RowGroup, Screen } from '../ui';
import { GameBackdrop } from './GameBackdrop';
import { ScorePad } from './ScorePad';
import { getClockError, getScoringRules } from './scoringRules';
import { SituationFields } from './SituationFields';

const statusOptions = (Object.keys(gameStatusLabels) as GameStatus[]).map(value => ({
  value,
  label: gameStatusLabels[value],
}));

const statusWarnings: Partial<Record<GameStatus, string>> = {
  scheduled: 'This erases the score.',
  final: "Pick'em pays out on this score.",
  postponed: 'Fans will see the game as postponed.',
  canceled: "This voids everyone's picks for the game.",
};

export function ScorekeepingForm({ game }: { game: Game }) {
  const { dialogs } = usePlatform();
  const { state, hasChanges, changeState, publish, release } = useScorekeeping(game);
  const { increments } = getScoringRules(game.sportId);
  const showsSituation = state.status === 'live' || state.status === 'scheduled';
  const canPublish = hasChanges && !(showsSituation && getClockError(state.clock));
  useDiscardGuard(hasChanges);

  async function publishState(): Promise<void> {
    const message = state.status === game.status ? undefined : statusWarnings[state.status];
    const confirmLabel = `Mark ${state.status}`;
    const destructive = state.status !== 'final';
    if (
      message &&
      !(await dialogs.confirm({
        title: `Mark this game ${state.status}?`,
        message,
        confirmLabel,
        destructive,
      }))
    )
      return;
    publish.mutate(state);
  }

  async function releaseGame(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Release to the feed?',
      message: "The feed's next update will replace the score you entered.",
      confirmLabel: 'Release',
    });
    if (isConfirmed) release.mutate();
  }

  const releaseButton = game.isOverridden && (
    <Button
      label="Release"
      aria-label="Release to the feed"
      size="small"
      variant="secondary"
      requiresNetwork
      busy={release.isPending}
      onPress={releaseGame}
    />
  );
  const footer = (
    <>
      <OfflineNotice action="publish" />
      <Button
        label="Publish"
        requiresNetwork
        disabled={!canPublish}
        busy={publish.isPending}
        onPress={publishState}
      />
    </>
  );

  return (
    <Screen
      title="Keep score"
      headerRight={releaseButton}
      backdrop={<GameBackdrop game={game} />}
      footer={footer}
    >
      <RowGroup>
        <ListRow
          leading={
            <Icon source={BroadcastIcon} color={game.isOverridden ? 'warning' : 'success'} weight="fill" />
          }
          title={describeGame(game)}
          subtitle={
            game.isOverridden
              ? 'The feed is paused until you release it.'
              : 'Publishing pauses the feed for this game.'
          }
        />
      </RowGroup>
      <ChipPicker options={statusOptions} value={state.status} onChange={status => changeState({ status })} />
      <Row gap="md" align="stretch">
        <ScorePad
          team={game.away}
          score={state.awayScore}
          increments={increments}
          onChange={awayScore => changeState({ awayScore })}
        />
        <ScorePad
          team={game.home}
          score={state.homeScore}
          increments={increments}
          onChange={homeScore => changeState({ homeScore })}
        />
      </Row>
      {showsSituation && <SituationFields game={game} state={state} onChange={changeState} />}
    </Screen>
  );
}
