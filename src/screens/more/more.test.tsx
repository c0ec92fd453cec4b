import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button } from '../../components/ui';
import { advanceTime, buildProfile, pressControl, renderScreen, testOnPhone } from '../../testing';
import { MINUTE_MS } from '../../utils/time';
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

test('staff are not offered the content that their role unlocks', async () => {
  await renderScreen(MoreScreen, { profile: { role: 'insider' } });

  expect(screen.getByText('Themes, frames and app icons')).toBeOnTheScreen();
});

test('opening the tab shows coins that settled since the profile loaded', async () => {
  function LazyMoreTab() {
    const [isOpen, setIsOpen] = useState(false);
    return isOpen ? <MoreScreen /> : <Button label="More" onPress={() => setIsOpen(true)} />;
  }
  const { server } = await renderScreen(LazyMoreTab);
  server.setResponses({ 'GET /me': buildProfile({ coins: 50 }) });
  await advanceTime(MINUTE_MS);

  await pressControl('More');

  expect(screen.getByText('50 coins · 0 day streak')).toBeOnTheScreen();
});
