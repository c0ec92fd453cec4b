import {
  createNavigationContainerRef,
  DarkTheme,
  NavigationContainer,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useContext, useMemo, type ComponentType, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { SheetRoute } from '../components/ui';
import { useSessionStatus } from '../hooks/auth/useSession';
import { ProfileContext } from '../hooks/profile/useProfile';
import { LaunchScreen } from '../screens/auth/LaunchScreen';
import { useTheme } from '../styles';
import { closeSheetRoutes } from './closeSheetRoutes';
import { tabs } from './MainTabs';
import { isSheetRoute, signedInRoutes } from './routes';
import { onboardingRoutes, signedOutRoutes } from './routes/auth';
import type { RouteTable } from './routes/RouteDefinition';
import { SessionObservers } from './SessionObservers';

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef<ParamListBase>();

const presentationOptions: Record<string, NativeStackNavigationOptions> = {
  sheet: {
    presentation: 'transparentModal',
    // The sheet animates itself.
    animation: 'none',
    contentStyle: { backgroundColor: 'transparent' },
  },
  // Since iOS 26 a swipe anywhere goes back by default, which competes with paging through photos.
  cover: { animation: 'slide_from_bottom', fullScreenGestureEnabled: false },
};

function renderSheetLayout({ children }: { children: ReactNode }) {
  return <SheetRoute>{children}</SheetRoute>;
}

/** A deep link opens on top of the table's first route, so that Back always has somewhere to go. */
function buildLinking(routes: RouteTable): LinkingOptions<ParamListBase> {
  const tabPaths = Object.fromEntries(tabs.map(({ name, path }) => [name, path]));
  const linkedRoutes = Object.entries(routes).flatMap(([name, route]) => {
    if (name === 'Tabs') return [[name, { screens: tabPaths }]];
    return route.path === undefined ? [] : [[name, route.path]];
  });
  return {
    prefixes: ['redcrest://'],
    config: { initialRouteName: Object.keys(routes)[0], screens: Object.fromEntries(linkedRoutes) },
    subscribe(openUrl) {
      const subscription = Linking.addEventListener('url', ({ url }) => {
        if (navigation.isReady()) closeSheetRoutes(navigation, isSheetRoute);
        openUrl(url);
      });
      return () => subscription.remove();
    },
  };
}

function RouteStack({ routes, children }: { routes: RouteTable; children?: ReactNode }) {
  const { colors, isDark } = useTheme();
  const linking = useMemo(() => buildLinking(routes), [routes]);
  const theme = useMemo(() => {
    const { background, text, border, accent } = colors;
    return {
      ...DarkTheme,
      dark: isDark,
      colors: { background, text, border, card: background, primary: accent, notification: accent },
    };
  }, [colors, isDark]);

  return (
    <NavigationContainer ref={navigation} theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(routes).map(([name, route]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={route.component as ComponentType}
            layout={route.presentation === 'sheet' ? renderSheetLayout : undefined}
            options={route.presentation && presentationOptions[route.presentation]}
          />
        ))}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}

export function AppNavigation() {
  const sessionStatus = useSessionStatus();
  const profile = useContext(ProfileContext);

  if (sessionStatus === 'signedOut') return <RouteStack key="signedOut" routes={signedOutRoutes} />;
  if (!profile) return <LaunchScreen />;
  if (!profile.handle) return <RouteStack key="onboarding" routes={onboardingRoutes} />;
  return (
    <RouteStack key="signedIn" routes={signedInRoutes}>
      <SessionObservers />
    </RouteStack>
  );
}
