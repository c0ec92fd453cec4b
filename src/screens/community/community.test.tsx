import { testOnPhone } from '../../testing';
import { CommunityScreen } from './CommunityScreen';

testOnPhone(CommunityScreen);
