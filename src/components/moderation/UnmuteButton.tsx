import type { UserSummary } from '../../api/schema';
import { useUnmuteUser } from '../../hooks/moderation/useMutes';
import { Button } from '../ui';

export function UnmuteButton({ user }: { user: UserSummary }) {
  const unmuteUser = useUnmuteUser(user);
  return (
    <Button
      label="Unmute"
      aria-label={`Unmute ${user.handle}`}
      variant="secondary"
      size="small"
      requiresNetwork
      busy={unmuteUser.isPending}
      onPress={unmuteUser.mutate}
    />
  );
}
