import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useContext, type ComponentType, type ReactNode } from 'react';
import { AppState, Text, type AppStateStatus } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createQueryClient } from '../api/createQueryClient';
import type { Profile } from '../api/schema';
import { REFRESH_TOKEN_KEY } from '../api/Session';
import { AppProviders } from '../AppProviders';
import { ProfileContext } from '../hooks/profile/useProfile';
import type { Platform } from '../platform';
import { createMemoryStorage, createTestPlatform } from './createTestPlatform';
import { FakeServer, type Responses } from './FakeServer';
import { buildProfile, testSports, testTokens } from './fixtures';

export const SAFE_AREA_INSETS = { top: 59, bottom: 34, left: 0, right: 0 };
/** The text of the screen underneath, which becomes visible when the rendered screen goes back. */
export const PREVIOUS_SCREEN_TEXT = 'Previous screen';
const SETTLE_STEP_MS = 50;

export type ScreenComponent = (props: never) => ReactNode;

export interface RenderOptions {
  params?: object;
  profile?: Partial<Profile>;
  responses?: Responses;
  /** Changes the platform's mocks before the first render. */
  configurePlatform?(platform: Platform): void;
}

const Stack = createNativeStackNavigator();

function PreviousScreen() {
  return <Text>{PREVIOUS_SCREEN_TEXT}</Text>;
}

function ProfileGate({ children }: { children: ReactNode }) {
  return useContext(ProfileContext) ? children : null;
}

/** Advances the fake timers, rendering in between, so that requests, debounces and animations complete. */
export async function advanceTime(durationMs = 400): Promise<void> {
  const stepCount = Math.min(8, Math.ceil(durationMs / SETTLE_STEP_MS));
  for (let step = 0; step < stepCount; step++) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / stepCount));
  }
}

/** Renders one screen for a signed-in user, with the app's real providers, and waits for its first requests. */
export async function renderScreen(component: ScreenComponent, options: RenderOptions = {}) {
  const server = new FakeServer({
    'POST /auth/refresh': testTokens,
    'GET /me': buildProfile(options.profile),
    'GET /sports': testSports,
    ...options.responses,
  });
  const platform = {
    ...createTestPlatform(),
    secureStorage: createMemoryStorage({ [REFRESH_TOKEN_KEY]: 'stored' }),
  };
  options.configurePlatform?.(platform);
  /** Receives `{name, params}` when the screen navigates to another one. */
  const onNavigate = jest.fn();

  render(
    <SafeAreaProvider
      initialMetrics={{ insets: SAFE_AREA_INSETS, frame: { x: 0, y: 0, width: 393, height: 852 } }}
    >
      <AppProviders platform={platform} queryClient={createQueryClient()}>
        <ProfileGate>
          <NavigationContainer
            initialState={{ routes: [{ name: 'Previous' }, { name: 'Subject', params: options.params }] }}
            onUnhandledAction={({ payload }) => {
              const { name, params } = payload as { name: string; params?: object };
              onNavigate({ name, params });
            }}
          >
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Previous" component={PreviousScreen} />
              <Stack.Screen name="Subject" component={component as ComponentType} />
            </Stack.Navigator>
          </NavigationContainer>
        </ProfileGate>
      </AppProviders>
    </SafeAreaProvider>,
  );
  await advanceTime();
  return { server, platform, onNavigate };
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function setOnline(isOnline: boolean): Promise<void> {
  act(() => onlineManager.setOnline(isOnline));
  await advanceTime();
}

export async function setAppState(state: AppStateStatus): Promise<void> {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([eventName, listener]) => eventName === 'change' && listener(state)));
  await advanceTime();
}
