import type { UserSummary } from '../../api/schema';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { sizes } from '../../styles';
import { Avatar, Touchable } from '../ui';

interface UserAvatarProps {
  /** Absent for a deleted user. */
  user: UserSummary | undefined;
  size?: number;
  ringColor?: string;
}

/** An avatar with its frame that opens the user's profile. Inside another control, use `Avatar`. */
export function UserAvatar({ user, size = 36, ringColor }: UserAvatarProps) {
  const navigation = useAppNavigation();
  const avatar = <Avatar name={user?.handle} frameId={user?.frameId} size={size} ringColor={ringColor} />;
  if (!user) return avatar;
  return (
    <Touchable
      aria-label={`${user.handle}'s profile`}
      hitSlop={Math.max(0, (sizes.touchTarget - size) / 2)}
      onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
    >
      {avatar}
    </Touchable>
  );
}
