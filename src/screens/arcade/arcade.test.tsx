import { testOnPhone } from '../../testing';
import { ArcadeScreen } from './ArcadeScreen';

testOnPhone(ArcadeScreen);
