import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ApiClient } from '../../api/createApiClient';
import { usePlatform, type DeviceRegistration } from '../../platform';
import { useApi } from '../api';
import { useIsOnline } from '../useIsOnline';

export const registrationQueryKey = ['deviceRegistration'];
const MAX_REPORT_RETRY_COUNT = 3;

/** What this phone can show. */
export type PushCapability = 'undetermined' | 'denied' | 'alertsOnly' | 'liveActivities';

function getCapability(registration: DeviceRegistration | null): PushCapability {
  if (!registration) return 'undetermined';
  if (!registration.deviceToken) return 'denied';
  return registration.pushToStartToken ? 'liveActivities' : 'alertsOnly';
}

async function reportDevice(api: ApiClient, { deviceToken, pushToStartToken }: DeviceRegistration) {
  if (!deviceToken) return;
  await api.put('/me/device', { body: { deviceToken, pushToStartToken: pushToStartToken ?? undefined } });
}

/** Reads the tokens without prompting, again on each return from Settings. Null until permission is asked for. */
function useRegistrationQuery() {
  const { pushGateway } = usePlatform();
  return useQuery({
    queryKey: registrationQueryKey,
    queryFn: async () =>
      (await pushGateway.getPermission()) === 'undetermined' ? null : pushGateway.registerDevice(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
    meta: { isTransient: true },
  });
}

/** Undefined until the system has answered. */
export function usePushCapability(): PushCapability | undefined {
  const { data } = useRegistrationQuery();
  return data === undefined ? undefined : getCapability(data);
}

/** Returns a function that asks for permission if it is undetermined, and reports the device to the server. */
export function useRegisterDevice(): () => Promise<PushCapability> {
  const api = useApi();
  const { pushGateway } = usePlatform();
  const queryClient = useQueryClient();
  return async () => {
    const registration = await pushGateway.registerDevice();
    queryClient.setQueryData(registrationQueryKey, registration);
    await reportDevice(api, registration);
    return getCapability(registration);
  };
}

export function useRequestPermission() {
  return useMutation({ mutationFn: useRegisterDevice() });
}

/** Reports the device's tokens at launch, on return to the foreground, on reconnection and when they rotate. */
export function useDeviceSync(): void {
  const api = useApi();
  const isOnline = useIsOnline();
  const { data: registration, dataUpdatedAt } = useRegistrationQuery();
  const { mutate } = useMutation({
    mutationFn: (current: DeviceRegistration) => reportDevice(api, current),
    retry: MAX_REPORT_RETRY_COUNT,
    meta: { showsOwnError: true },
  });

  useEffect(() => {
    if (registration && isOnline) mutate(registration);
  }, [registration, dataUpdatedAt, isOnline, mutate]);
}
