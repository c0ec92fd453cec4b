import { BinocularsIcon } from 'phosphor-react-native/src/icons/Binoculars';
import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import { FilmStripIcon } from 'phosphor-react-native/src/icons/FilmStrip';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import type { Board } from '../../api/schema';
import { getSportAppearance } from '../sports/sportAppearance';

type BoardAppearance = ReturnType<typeof getSportAppearance>;

const defaultAppearance: BoardAppearance = { icon: ChatsCircleIcon, color: 'blue' };

const appearanceByBoardId: Record<string, BoardAppearance> = {
  'game-threads': { icon: BroadcastIcon, color: 'red' },
  'trash-talk': { icon: MegaphoneIcon, color: 'orange' },
  'film-review': { icon: FilmStripIcon, color: 'violet' },
  'ticket-exchange': { icon: TicketIcon, color: 'green' },
  recruiting: { icon: BinocularsIcon, color: 'coin' },
};

export function getBoardAppearance({ id, sportId }: Board): BoardAppearance {
  return sportId ? getSportAppearance(sportId) : (appearanceByBoardId[id] ?? defaultAppearance);
}
