import type { FetchStatus } from '@tanstack/react-query';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactNode } from 'react';
import { getErrorMessage, isWithdrawn } from '../../utils/errors';
import { EmptyState } from './EmptyState';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  fetchStatus: FetchStatus;
  refetch(): Promise<unknown>;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders a query's data, or else its loading, offline or error state. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  if (isWithdrawn(query.error)) {
    return (
      <EmptyState
        icon={EyeSlashIcon}
        color="muted"
        title="Not available"
        message={getErrorMessage(query.error)}
      />
    );
  }
  if (query.data !== undefined) return children(query.data);
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon={WifiSlashIcon}
        color="warning"
        title="You're offline"
        message="This will load as soon as you reconnect."
      />
    );
  }
  if (!query.error) return skeleton;
  return (
    <EmptyState
      icon={WarningCircleIcon}
      color="danger"
      title="That didn't load"
      message={getErrorMessage(query.error)}
      action={{ label: 'Retry', onPress: query.refetch }}
    />
  );
}
