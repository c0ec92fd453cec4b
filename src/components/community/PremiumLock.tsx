import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { EmptyState } from '../ui';

/** What a free fan sees after following a link into a premium room. `nextPath` reopens it after a purchase. */
export function PremiumLock({ nextPath }: { nextPath: string }) {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={LockKeyIcon}
      color="coin"
      title="This room is for Premium members"
      message="Join the conversation with our insiders and the fans who follow closest."
      action={{
        label: 'See Premium',
        variant: 'primary',
        onPress: () => navigation.replace('Paywall', { nextPath }),
      }}
    />
  );
}
