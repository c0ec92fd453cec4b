import { HeadphonesIcon } from 'phosphor-react-native/src/icons/Headphones';
import { LightningIcon } from 'phosphor-react-native/src/icons/Lightning';
import { NewspaperIcon } from 'phosphor-react-native/src/icons/Newspaper';
import { PlayCircleIcon } from 'phosphor-react-native/src/icons/PlayCircle';
import type { InsiderItemKind } from '../../api/schema';
import type { IconSource } from '../ui';

export const itemKinds: Record<InsiderItemKind, { label: string; icon: IconSource }> = {
  post: { label: 'Post', icon: LightningIcon },
  article: { label: 'Article', icon: NewspaperIcon },
  podcast: { label: 'Podcast', icon: HeadphonesIcon },
  video: { label: 'Video', icon: PlayCircleIcon },
};
