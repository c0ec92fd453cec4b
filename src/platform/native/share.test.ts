import Share from 'react-native-share';
import { shareText } from './share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('a dismissed share sheet is not an error', async () => {
  jest.mocked(Share.open).mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, dismissedAction: true, message: '' };
  });
  await expect(shareText('Cardinals win')).resolves.toBeUndefined();
});
