import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { Fragment } from 'react';
import type { NotificationTopic } from '../../api/schema';
import { PermissionCard } from '../../components/push/PermissionCard';
import { TopicRow } from '../../components/push/TopicRow';
import {
  IconTile,
  ListRow,
  ListSkeleton,
  OfflineNotice,
  QueryView,
  RowGroup,
  Screen,
  SectionHeader,
} from '../../components/ui';
import { useNotificationSettings } from '../../hooks/push/useNotificationSettings';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const sections: { title: string; topics: NotificationTopic[] }[] = [
  { title: 'Cardinals', topics: ['scores', 'insider', 'shows'] },
  { title: 'Your activity', topics: ['replies', 'arcade', 'rewards'] },
];

export function NotificationSettingsScreen() {
  const navigation = useAppNavigation();
  const query = useNotificationSettings();
  return (
    <Screen title="Notifications">
      <QueryView query={query} skeleton={<ListSkeleton count={6} leading="tile" trailing="switch" />}>
        {({ disabledTopics }) => (
          <>
            <OfflineNotice action="change your notifications" />
            <PermissionCard benefit="You only get what you choose below." />
            {sections.map(({ title, topics }) => (
              <Fragment key={title}>
                <SectionHeader title={title} />
                <RowGroup>
                  {topics.map(topic => (
                    <TopicRow key={topic} topic={topic} isEnabled={!disabledTopics.includes(topic)} />
                  ))}
                </RowGroup>
              </Fragment>
            ))}
            <SectionHeader title="Lock screen" />
            <RowGroup>
              <ListRow
                leading={<IconTile icon={DeviceMobileIcon} color="green" />}
                title="Followed games"
                subtitle="Live scores without unlocking"
                onPress={() => navigation.navigate('FollowedGames')}
              />
            </RowGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
