import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import { FootballIcon } from 'phosphor-react-native/src/icons/Football';
import { GameControllerIcon } from 'phosphor-react-native/src/icons/GameController';
import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import { NewspaperIcon } from 'phosphor-react-native/src/icons/Newspaper';
import type { NotificationTopic } from '../../api/schema';
import { useSetTopicEnabled } from '../../hooks/push/useNotificationSettings';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ColorToken } from '../../styles';
import { IconTile, SwitchRow, type IconSource } from '../ui';

interface TopicDetails {
  title: string;
  subtitle: string;
  icon: IconSource;
  color: ColorToken;
}

const topicDetails: Record<NotificationTopic, TopicDetails> = {
  scores: {
    title: 'Scores',
    subtitle: 'Games you follow, and Cardinals finals in your sports',
    icon: FootballIcon,
    color: 'orange',
  },
  insider: { title: 'Insider posts', subtitle: 'News as it breaks', icon: NewspaperIcon, color: 'blue' },
  shows: {
    title: 'Shows going live',
    subtitle: 'In time to join the chat',
    icon: BroadcastIcon,
    color: 'red',
  },
  replies: { title: 'Replies', subtitle: 'When a fan answers you', icon: ChatsCircleIcon, color: 'cyan' },
  arcade: {
    title: 'Arcade',
    subtitle: 'Streak reminders, challenges and results',
    icon: GameControllerIcon,
    color: 'violet',
  },
  rewards: { title: 'Reward status', subtitle: 'Updates on your requests', icon: GiftIcon, color: 'coin' },
};

export function TopicRow({ topic, isEnabled }: { topic: NotificationTopic; isEnabled: boolean }) {
  const { title, subtitle, icon, color } = topicDetails[topic];
  const isOnline = useIsOnline();
  const save = useSetTopicEnabled(topic);
  return (
    <SwitchRow
      leading={<IconTile icon={icon} color={color} />}
      title={title}
      subtitle={subtitle}
      value={save.isPending ? save.variables : isEnabled}
      disabled={!isOnline}
      onChange={value => save.mutate(value)}
    />
  );
}
