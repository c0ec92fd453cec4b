import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import type { Thread } from '../../api/schema';
import { applyOpacity, createThemedStyles, radii, spacing, useTheme } from '../../styles';
import { GameSummary } from '../community/GameSummary';
import { Badge, Card, Column, Row, Text } from '../ui';
import { listingStates } from './listingStates';

const NOTCH_SIZE = 18;

function Perforation() {
  const styles = useStyles();
  const stroke = applyOpacity(useTheme().colors.text, 0.18);
  return (
    <Row aria-hidden gap="sm" style={styles.perforation}>
      <View style={styles.notch} />
      <Column fill>
        <Svg width="100%" height={2}>
          <Line x1={0} y1={1} x2="100%" y2={1} stroke={stroke} strokeWidth={1.5} strokeDasharray="5 5" />
        </Svg>
      </Column>
      <View style={styles.notch} />
    </Row>
  );
}

function SeatFact({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Column style={useStyles().fact}>
      <Text variant="overline" color="muted">
        {label}
      </Text>
      {children}
    </Column>
  );
}

interface TicketCardProps {
  thread: Thread;
  /** For a list in which every listing has the same state. */
  hidesState?: boolean;
  children?: ReactNode;
}

/** A listing drawn as a ticket, with `children` at its foot. */
export function TicketCard({ thread: { game, listing }, hidesState, children }: TicketCardProps) {
  const styles = useStyles();
  if (!game || !listing) return null;
  const { label, color, icon } = listingStates[listing.state];
  return (
    <Card style={styles.card}>
      <Row>
        <GameSummary game={game} badge={!hidesState && <Badge label={label} color={color} icon={icon} />} />
      </Row>
      <Perforation />
      <Row wrap align="flex-start" style={styles.facts}>
        <SeatFact label="Section">
          <Text variant="score">{listing.section}</Text>
        </SeatFact>
        <SeatFact label="Tickets">
          <Text variant="score">{listing.quantity}</Text>
        </SeatFact>
        <SeatFact label="Face value">
          <Text variant="headline" style={styles.faceValue}>
            {listing.faceValueNote}
          </Text>
        </SeatFact>
      </Row>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md },
  perforation: { marginHorizontal: -spacing.lg - NOTCH_SIZE / 2, marginVertical: -spacing.sm },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.background,
  },
  facts: { columnGap: spacing.xl, rowGap: spacing.sm },
  fact: { flexShrink: 1 },
  // The margin aligns this baseline with that of the `score` text beside it.
  faceValue: { marginTop: spacing.sm + spacing.xxs },
}));
