import { screen } from '@testing-library/react-native';
import { pressControl, renderScreen, testOnPhone } from '../../testing';
import { MoreScreen } from './MoreScreen';

const staffLinks = ['Moderation queue', 'Manage rewards', 'Insider desk', 'Arcade content'];

testOnPhone(MoreScreen, { profile: { role: 'moderator' } });

test.each([
  ['fan', []],
  ['insider', ['Insider desk', 'Arcade content']],
  ['moderator', staffLinks],
] as const)('the %s role sees its own staff links', async (role, expectedLinks) => {
  await renderScreen(MoreScreen, { profile: { role } });

  expect(staffLinks.filter(link => screen.queryByText(link))).toEqual(expectedLinks);
});

test.each([
  [false, 'Paywall'],
  [true, 'Subscription'],
])('with isPremium %s the banner opens %s', async (isPremium, name) => {
  const { onNavigate } = await renderScreen(MoreScreen, { profile: { isPremium } });

  await pressControl(/Premium/);

  expect(onNavigate).toHaveBeenCalledWith({ name });
});
