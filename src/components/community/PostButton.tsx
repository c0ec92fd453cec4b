import { Button, OfflineNotice, type ButtonProps } from '../ui';
import { MuteNotice } from './MuteNotice';

/** A footer button that posts. It is disabled with a notice while offline, and replaced while the user is muted. */
export function PostButton(props: ButtonProps) {
  return (
    <MuteNotice>
      <OfflineNotice action="post" />
      <Button requiresNetwork {...props} />
    </MuteNotice>
  );
}
