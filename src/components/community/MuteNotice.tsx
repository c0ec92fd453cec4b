import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import type { ReactNode } from 'react';
import { useMutedUntil } from '../../hooks/community/useMute';
import { formatDate } from '../../utils/time';
import { Notice } from '../ui';

/** Tells a muted user when the mute ends. Everyone else gets `children`, the control that posts. */
export function MuteNotice({ children }: { children?: ReactNode }) {
  const mutedUntil = useMutedUntil();
  if (!mutedUntil) return children;
  return (
    <Notice icon={SpeakerSlashIcon}>
      You're muted until {formatDate(mutedUntil, 'monthDayTime')}. You can still read along.
    </Notice>
  );
}
