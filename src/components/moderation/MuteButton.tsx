import type { UserSummary } from '../../api/schema';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button, type ButtonProps } from '../ui';

/** Opens the mute sheet from a queue card. It renders nothing for a deleted account or a moderator. */
export function MuteButton({ user, style }: { user: UserSummary | undefined; style: ButtonProps['style'] }) {
  const navigation = useAppNavigation();
  if (!user || user.role === 'moderator') return null;
  return (
    <Button
      label="Mute"
      variant="secondary"
      size="small"
      requiresNetwork
      onPress={() => navigation.navigate('MuteUser', { user })}
      style={style}
    />
  );
}
