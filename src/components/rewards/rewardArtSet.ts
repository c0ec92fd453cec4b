import { BaseballCapIcon } from 'phosphor-react-native/src/icons/BaseballCap';
import { CalendarStarIcon } from 'phosphor-react-native/src/icons/CalendarStar';
import { FlagPennantIcon } from 'phosphor-react-native/src/icons/FlagPennant';
import { FootballIcon } from 'phosphor-react-native/src/icons/Football';
import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import { HoodieIcon } from 'phosphor-react-native/src/icons/Hoodie';
import { MicrophoneStageIcon } from 'phosphor-react-native/src/icons/MicrophoneStage';
import { PopcornIcon } from 'phosphor-react-native/src/icons/Popcorn';
import { StickerIcon } from 'phosphor-react-native/src/icons/Sticker';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import { TShirtIcon } from 'phosphor-react-native/src/icons/TShirt';
import type { RewardArtId } from '../../api/schema';
import type { ColorToken } from '../../styles';
import type { IconSource } from '../ui';

export const rewardArtSet: Record<RewardArtId, { label: string; icon: IconSource; color: ColorToken }> = {
  gift: { label: 'Gift', icon: GiftIcon, color: 'pink' },
  sticker: { label: 'Sticker', icon: StickerIcon, color: 'violet' },
  microphone: { label: 'Microphone', icon: MicrophoneStageIcon, color: 'cyan' },
  cap: { label: 'Cap', icon: BaseballCapIcon, color: 'red' },
  hoodie: { label: 'Hoodie', icon: HoodieIcon, color: 'muted' },
  shirt: { label: 'Shirt', icon: TShirtIcon, color: 'blue' },
  ticket: { label: 'Ticket', icon: TicketIcon, color: 'green' },
  pennant: { label: 'Pennant', icon: FlagPennantIcon, color: 'pink' },
  football: { label: 'Football', icon: FootballIcon, color: 'orange' },
  poster: { label: 'Poster', icon: CalendarStarIcon, color: 'blue' },
  popcorn: { label: 'Popcorn', icon: PopcornIcon, color: 'orange' },
  trophy: { label: 'Trophy', icon: TrophyIcon, color: 'coin' },
};
