import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { PickOutcome } from '../../api/schema';
import { useClock } from '../../hooks/useClock';
import { createThemedStyles, mixColors, radii, spacing } from '../../styles';
import { formatDuration } from '../../utils/time';
import { Badge, CoinAmount, Row } from '../ui';

interface PickBadgeProps {
  /** Undefined without a stored pick. */
  outcome: PickOutcome | undefined;
  coinsAwarded: number;
  isOpen: boolean;
  isSaving: boolean;
  locksAt: string;
  /** The game's hue. */
  color: 'blue' | 'pink';
}

function LockCountdownBadge({ locksAt }: { locksAt: string }) {
  const timeLeft = useClock(nowMs => formatDuration(Date.parse(locksAt) - nowMs));
  return <Badge label={`Locks in ${timeLeft}`} />;
}

/** Says where a pick or a prediction stands. */
export function PickBadge({ outcome, coinsAwarded, isOpen, isSaving, locksAt, color }: PickBadgeProps) {
  const styles = useStyles();
  if (isSaving) return <Badge label="Saving…" color={color} />;
  if (isOpen)
    return outcome ? <Badge label="Saved" color={color} /> : <LockCountdownBadge locksAt={locksAt} />;
  switch (outcome) {
    case undefined:
      return <Badge label="No pick" />;
    case 'pending':
      return <Badge label="Locked in" color={color} icon={LockSimpleIcon} />;
    case 'void':
      return <Badge label="Pick voided" color="warning" />;
    case 'wrong':
      return <Badge label="Missed" color="danger" icon={XCircleIcon} />;
    case 'correct':
      return (
        <Row style={styles.award}>
          <CoinAmount amount={coinsAwarded} signed variant="badge" color="success" />
        </Row>
      );
  }
}

const useStyles = createThemedStyles(({ colors, fills }) => ({
  award: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
    backgroundColor: mixColors(colors.surface, fills.success, 0.12),
  },
}));
