import { useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createQueryClient } from './api/createQueryClient';
import { AppProviders } from './AppProviders';
import { PodcastAudio } from './components/podcast/PodcastAudio';
import { AppNavigation } from './navigation/AppNavigation';
import type { Platform } from './platform';

// A push that starts a Live Activity launches the app without a window. The session must still mount
// to report the activity's token, and SafeAreaProvider renders nothing until it has metrics.
const windowlessMetrics = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

export function App({ platform }: { platform: Platform }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics ?? windowlessMetrics}>
      <AppProviders platform={platform} queryClient={queryClient}>
        <AppNavigation />
        <PodcastAudio />
      </AppProviders>
    </SafeAreaProvider>
  );
}
