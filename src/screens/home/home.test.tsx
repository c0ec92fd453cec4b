import { testOnPhone } from '../../testing';
import { HomeScreen } from './HomeScreen';

testOnPhone(HomeScreen);
