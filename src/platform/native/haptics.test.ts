import { trigger } from 'react-native-haptic-feedback';
import { triggerHaptic } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test('plays success as the system notification feedback', () => {
  triggerHaptic('success');
  expect(trigger).toHaveBeenCalledWith('notificationSuccess');
});
