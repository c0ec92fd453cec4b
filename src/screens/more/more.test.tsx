import { testOnPhone } from '../../testing';
import { MoreScreen } from './MoreScreen';

testOnPhone(MoreScreen);
