import type { QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createApiClient } from './api/createApiClient';
import { createPersistOptions } from './api/createPersistOptions';
import { ToastHost } from './components/ui';
import { ApiContext } from './hooks/api';
import { useSessionStatus } from './hooks/auth/useSession';
import { ProfileContext, useProfileQuery } from './hooks/profile/useProfile';
import { useAppLifecycle } from './hooks/useAppLifecycle';
import { PlatformContext, usePlatform, type Platform } from './platform';
import { ThemeContext, themes } from './styles';

function ProfileProvider({ children }: { children: ReactNode }) {
  useAppLifecycle();
  const { setColorScheme, StatusBar } = usePlatform();
  const { data } = useProfileQuery();
  const profile = useSessionStatus() === 'signedIn' ? data : undefined;
  const theme = (profile && themes[profile.themeId]) ?? themes.blackout;
  useEffect(() => setColorScheme(theme.isDark ? 'dark' : 'light'), [setColorScheme, theme.isDark]);
  return (
    <ProfileContext value={profile}>
      <ThemeContext value={theme}>
        <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
        {children}
        <ToastHost />
      </ThemeContext>
    </ProfileContext>
  );
}

interface AppProvidersProps {
  platform: Platform;
  queryClient: QueryClient;
  children: ReactNode;
}

export function AppProviders({ platform, queryClient, children }: AppProvidersProps) {
  const [api] = useState(() =>
    createApiClient({ baseUrl: platform.apiBaseUrl, secureStorage: platform.secureStorage }),
  );
  const [persistOptions] = useState(createPersistOptions);
  // The stored cache can lack the last changes before the app closed, however recent it looks.
  const markCacheStale = () => queryClient.invalidateQueries({ refetchType: 'none' });
  return (
    <GestureHandlerRootView>
      <PlatformContext value={platform}>
        <ApiContext value={api}>
          <PersistQueryClientProvider
            client={queryClient}
            persistOptions={persistOptions}
            onSuccess={markCacheStale}
          >
            <ProfileProvider>{children}</ProfileProvider>
          </PersistQueryClientProvider>
        </ApiContext>
      </PlatformContext>
    </GestureHandlerRootView>
  );
}
