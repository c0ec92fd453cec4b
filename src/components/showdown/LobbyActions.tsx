import { SwordIcon } from 'phosphor-react-native/src/icons/Sword';
import { StyleSheet } from 'react-native';
import type { ShowdownLobby } from '../../api/schema';
import { useJoinQuickMatch } from '../../hooks/showdown/useShowdownLobby';
import { hasFinishedRound } from '../../hooks/showdown/useShowdownMatch';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../styles';
import { ResultActions } from '../arcade/ResultActions';
import { Button, Countdown, Row, Text } from '../ui';

/** The lobby's footer: start today's match, return to it, or move on. */
export function LobbyActions({ lobby }: { lobby: ShowdownLobby }) {
  const navigation = useAppNavigation();
  const { gameId, openMatch, recentResults, locksAt } = lobby;
  const quickMatch = useJoinQuickMatch(gameId);
  const showMatch = () => navigation.navigate('ShowdownMatch', { gameId });

  if (openMatch && !hasFinishedRound(openMatch)) {
    return <Button label="Play your showdown" icon={SwordIcon} onPress={showMatch} />;
  }
  if (openMatch || recentResults[0]?.gameId === gameId) {
    return (
      <>
        <ResultActions kind="showdown" />
        <Text variant="caption" color="muted" align="center">
          Next showdown in <Countdown endsAt={locksAt} />
        </Text>
      </>
    );
  }
  return (
    <>
      <Row gap="sm" align="stretch">
        <Button
          label="Challenge a fan"
          variant="secondary"
          requiresNetwork
          disabled={quickMatch.isPending}
          onPress={() => navigation.navigate('ShowdownChallenge')}
          style={styles.button}
        />
        <Button
          label="Quick match"
          icon={SwordIcon}
          requiresNetwork
          busy={quickMatch.isPending}
          onPress={() => quickMatch.mutate(undefined, { onSuccess: showMatch })}
          style={styles.button}
        />
      </Row>
      <Text variant="caption" color="muted" align="center">
        One showdown a day
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
