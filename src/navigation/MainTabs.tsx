import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import { DotsThreeCircleIcon } from 'phosphor-react-native/src/icons/DotsThreeCircle';
import { FootballIcon } from 'phosphor-react-native/src/icons/Football';
import { GameControllerIcon } from 'phosphor-react-native/src/icons/GameController';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { MiniPlayer } from '../components/podcast/MiniPlayer';
import { Icon } from '../components/ui';
import { useActivityReports } from '../hooks/assistant/useActivityReports';
import { ArcadeScreen } from '../screens/arcade/ArcadeScreen';
import { CommunityScreen } from '../screens/community/CommunityScreen';
import { GameDayScreen } from '../screens/gameDay/GameDayScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { textVariants, useTheme } from '../styles';

export const tabs = [
  { name: 'Home', title: 'Home', path: '', icon: HouseIcon, component: HomeScreen },
  { name: 'GameDay', title: 'Game Day', path: 'game-day', icon: FootballIcon, component: GameDayScreen },
  {
    name: 'Community',
    title: 'Community',
    path: 'community',
    icon: ChatsCircleIcon,
    component: CommunityScreen,
  },
  { name: 'Arcade', title: 'Arcade', path: 'arcade', icon: GameControllerIcon, component: ArcadeScreen },
  { name: 'More', title: 'More', path: 'more', icon: DotsThreeCircleIcon, component: MoreScreen },
] as const;

export type TabParamList = Record<'Home' | 'GameDay' | 'Community' | 'Arcade' | 'More', undefined>;

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return (
    <>
      <MiniPlayer />
      <BottomTabBar {...props} />
    </>
  );
}

export function MainTabs() {
  const { colors } = useTheme();
  useActivityReports();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: textVariants.tabLabel,
        tabBarIconStyle: { height: 25 },
      }}
    >
      {tabs.map(({ name, title, icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Icon
                source={icon}
                size={24}
                color={focused ? 'text' : 'muted'}
                weight={focused ? 'fill' : 'regular'}
              />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
