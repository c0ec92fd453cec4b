import { BackpackIcon } from 'phosphor-react-native/src/icons/Backpack';
import { BusIcon } from 'phosphor-react-native/src/icons/Bus';
import { ChalkboardTeacherIcon } from 'phosphor-react-native/src/icons/ChalkboardTeacher';
import { EggCrackIcon } from 'phosphor-react-native/src/icons/EggCrack';
import { GraduationCapIcon } from 'phosphor-react-native/src/icons/GraduationCap';
import { HamburgerIcon } from 'phosphor-react-native/src/icons/Hamburger';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { FlairId } from '../../api/schema';
import type { IconSource } from '../ui';

export const flairs: { value: FlairId; label: string; icon: IconSource }[] = [
  { value: 'student', label: 'Student', icon: BackpackIcon },
  { value: 'alum', label: 'Alum', icon: GraduationCapIcon },
  { value: 'lifer', label: 'Lifer', icon: HeartIcon },
  { value: 'seasonTickets', label: 'Season tickets', icon: TicketIcon },
  { value: 'parent', label: 'Parent', icon: UsersThreeIcon },
  { value: 'faculty', label: 'Faculty', icon: ChalkboardTeacherIcon },
  { value: 'tailgater', label: 'Tailgater', icon: HamburgerIcon },
  { value: 'roadCrew', label: 'Road crew', icon: BusIcon },
  { value: 'newFan', label: 'New fan', icon: EggCrackIcon },
];
