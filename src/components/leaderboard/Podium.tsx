import { CrownIcon } from 'phosphor-react-native/src/icons/Crown';
import { StyleSheet } from 'react-native';
import type { LeaderboardEntry } from '../../api/schema';
import { fixedColors, mixColors, radii, spacing, useTheme } from '../../styles';
import { UserAvatar } from '../profile/UserAvatar';
import { CoinAmount, Column, Gradient, Icon, Row, Text } from '../ui';

const steps = [
  { rank: 2, medalColor: fixedColors.silver, avatarSize: 52, minHeight: 80 },
  { rank: 1, medalColor: fixedColors.gold, avatarSize: 64, minHeight: 100 },
  { rank: 3, medalColor: fixedColors.bronze, avatarSize: 52, minHeight: 68 },
];

export const PODIUM_SIZE = steps.length;

export function Podium({ entries }: { entries: LeaderboardEntry[] }) {
  const { colors, isDark } = useTheme();
  return (
    <Row gap="sm" align="flex-end">
      {steps.map(({ rank, medalColor, avatarSize, minHeight }) => {
        const entry = entries[rank - 1];
        return (
          <Column key={rank} fill align="center" gap="sm">
            {rank === 1 && <Icon source={CrownIcon} size={24} color="coin" weight="fill" />}
            {entry && <UserAvatar user={entry.user} size={avatarSize} ringColor={medalColor} />}
            <Text
              variant="captionStrong"
              color={entry ? 'text' : 'muted'}
              numberOfLines={1}
              adjustsFontSizeToFit
              minimumFontScale={0.75}
            >
              {entry?.user.handle ?? 'Up for grabs'}
            </Text>
            <Column align="center" style={[styles.step, { minHeight }]}>
              <Gradient
                colors={[mixColors(colors.background, medalColor, isDark ? 0.32 : 0.85), colors.background]}
              />
              <Text variant="score" style={isDark && { color: medalColor }}>
                {rank}
              </Text>
              {entry && <CoinAmount amount={entry.coins} variant="captionStrong" />}
            </Column>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: {
    alignSelf: 'stretch',
    paddingTop: spacing.sm,
    overflow: 'hidden',
    borderTopLeftRadius: radii.tile,
    borderTopRightRadius: radii.tile,
  },
});
