import { testOnPhone } from '../../testing';
import { GameDayScreen } from './GameDayScreen';

testOnPhone(GameDayScreen);
