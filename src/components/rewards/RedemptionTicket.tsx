import { StyleSheet } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import type { Redemption } from '../../api/schema';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { spacing, useTheme } from '../../styles';
import { formatCount } from '../../utils/text';
import { Card, CoinAmount, Column, Row, Text } from '../ui';
import { ClaimCode } from './ClaimCode';
import { RewardArt } from './RewardArt';

const NOTCH_RADIUS = 9;

function getStatusText({ state, costCoins, instructions }: Redemption): {
  heading?: string;
  message: string;
} {
  switch (state) {
    case 'requested':
      return { heading: 'Request sent', message: 'Your claim code shows up here once a moderator approves.' };
    case 'approved':
      return { message: instructions };
    case 'fulfilled':
      return { heading: "It's yours", message: 'Your claim code has been used. Enjoy!' };
    case 'rejected':
    case 'canceled':
      return {
        heading: 'Refunded',
        message: `We put ${formatCount(costCoins, 'coin')} back in your balance.`,
      };
  }
}

/** Drawn in SVG, because iOS does not dash a border on one side only. */
function DashedDivider() {
  const { colors, isDark } = useTheme();
  return (
    <Svg width="100%" height={2 * NOTCH_RADIUS}>
      <Line
        x1={0}
        x2="100%"
        y1={NOTCH_RADIUS}
        y2={NOTCH_RADIUS}
        stroke={isDark ? colors.background : colors.border}
        strokeWidth={2}
        strokeDasharray="6 5"
      />
      <Circle cx={0} cy={NOTCH_RADIUS} r={NOTCH_RADIUS} fill={colors.background} />
      <Circle cx="100%" cy={NOTCH_RADIUS} r={NOTCH_RADIUS} fill={colors.background} />
    </Svg>
  );
}

export function RedemptionTicket({ redemption }: { redemption: Redemption }) {
  const { heading, message } = getStatusText(redemption);
  // A pending request also shows the notification offer.
  const isArtShort = useIsCompactHeight() || redemption.state === 'requested';
  return (
    <Card style={styles.card}>
      <RewardArt artId={redemption.artId} height={isArtShort ? 104 : 170} />
      <Row gap="md" style={styles.summary}>
        <Text variant="title" role="heading" style={styles.name}>
          {redemption.rewardName}
        </Text>
        <CoinAmount amount={redemption.costCoins} />
      </Row>
      <DashedDivider />
      <Column gap="xs" style={styles.status}>
        {redemption.state === 'approved' && redemption.claimCode ? (
          <ClaimCode code={redemption.claimCode} variant="displayLarge" />
        ) : (
          <Text variant="display" align="center">
            {heading}
          </Text>
        )}
        <Text variant="caption" color="muted" align="center">
          {message}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  summary: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  name: { flex: 1 },
  status: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
