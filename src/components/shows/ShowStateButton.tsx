import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Show } from '../../api/schema';
import { useEndShow, useStartShow } from '../../hooks/shows/useShowMutations';
import { Button } from '../ui';

/** "Go live" for a scheduled show, "End show" for a live one, and nothing after that. */
export function ShowStateButton({ show, style }: { show: Show; style?: StyleProp<ViewStyle> }) {
  const startShow = useStartShow(show.id);
  const endShow = useEndShow(show.id);
  if (show.state === 'ended') return null;
  const sharedProps = { size: 'small', requiresNetwork: true, style } as const;
  return show.state === 'live' ? (
    <Button
      label="End show"
      variant="danger"
      busy={endShow.isPending}
      onPress={endShow.mutate}
      {...sharedProps}
    />
  ) : (
    <Button
      label="Go live"
      icon={BroadcastIcon}
      busy={startShow.isPending}
      onPress={startShow.mutate}
      {...sharedProps}
    />
  );
}
