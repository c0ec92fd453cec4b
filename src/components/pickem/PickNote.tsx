import { formatCount } from '../../utils/text';
import { Countdown, Text } from '../ui';

interface PickNoteProps {
  /** Set while the fan can still change a pick. */
  changeableUntil: string | undefined;
  /** Set once the crowd's picks are public. */
  fanCount: number | undefined;
}

export function PickNote({ changeableUntil, fanCount }: PickNoteProps) {
  if (changeableUntil) {
    return (
      <Text variant="badge" color="muted" tabular>
        Locks in <Countdown endsAt={changeableUntil} />
      </Text>
    );
  }
  return fanCount ? (
    <Text variant="badge" color="muted">
      {formatCount(fanCount, 'fan')} picked
    </Text>
  ) : null;
}
