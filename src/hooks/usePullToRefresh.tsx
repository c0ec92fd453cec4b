import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../styles';
import { useIsOnline } from './useIsOnline';

/** Returns a scroll view's `refreshControl`. Its spinner follows the pull, never a background refetch. */
export function usePullToRefresh(
  onRefresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const startRefresh = () => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl refreshing={isRefreshing && isOnline} onRefresh={startRefresh} tintColor={colors.muted} />
  );
}
