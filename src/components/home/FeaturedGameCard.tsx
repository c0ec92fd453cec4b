import { StyleSheet } from 'react-native';
import type { Game, GameForecast, Team } from '../../api/schema';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getContrastRatio, mixColors, spacing, themes } from '../../styles';
import { describeGame, formatTeamStanding } from '../../utils/gameFormat';
import { Crest } from '../gameDay/Crest';
import { Card, Column, DarkSurface, Gradient, Row, Text } from '../ui';
import { FeaturedGameStatus } from './FeaturedGameStatus';

const { surface, text } = themes.blackout.colors;
const TINT_OPACITIES = [0.62, 0.45, 0.3];
const MIN_TEXT_CONTRAST = 6;

/** Returns the strongest tint of the team's color on which text stays readable. */
function pickTint({ color }: Team): string {
  const tints = TINT_OPACITIES.map(opacity => mixColors(surface, color, opacity));
  return tints.find(tint => getContrastRatio(tint, text) >= MIN_TEXT_CONTRAST) ?? surface;
}

function TeamColumn({ team }: { team: Team }) {
  const standing = formatTeamStanding(team);
  return (
    <Column fill align="center" gap="xxs">
      <Crest team={team} size={56} />
      <Text variant="bodyStrong" align="center" numberOfLines={2}>
        {team.name}
      </Text>
      {standing ? <Text variant="caption">{standing}</Text> : null}
    </Column>
  );
}

export function FeaturedGameCard({ game, forecast }: { game: Game; forecast?: GameForecast }) {
  const navigation = useAppNavigation();
  return (
    <DarkSurface>
      <Card
        aria-label={describeGame(game)}
        onPress={() => navigation.navigate('Game', { gameId: game.id })}
        style={styles.card}
      >
        <Gradient direction="right" colors={[pickTint(game.away), surface, pickTint(game.home)]} />
        <Row align="flex-start">
          <TeamColumn team={game.away} />
          <Column align="center" style={styles.status}>
            <FeaturedGameStatus game={game} forecast={forecast} />
          </Column>
          <TeamColumn team={game.home} />
        </Row>
      </Card>
    </DarkSurface>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, paddingHorizontal: spacing.sm },
  status: { width: '40%', alignSelf: 'center' },
});
