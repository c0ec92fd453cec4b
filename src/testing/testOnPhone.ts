import { MINUTE_MS } from '../utils/time';
import { findPhoneRuleViolations } from './phoneRules';
import {
  advanceTime,
  renderScreen,
  setAppState,
  type RenderOptions,
  type ScreenComponent,
} from './renderScreen';

/** Defines the tests of what the browser preview hides. Every screen has them. */
export function testOnPhone(component: ScreenComponent, options: RenderOptions = {}): void {
  test(`${component.name} follows the phone rules`, async () => {
    await renderScreen(component, options);

    expect(findPhoneRuleViolations()).toEqual([]);
  });

  test(`${component.name} sends no request in the background`, async () => {
    const { server } = await renderScreen(component, options);
    await setAppState('background');
    const requestCount = server.requests.length;

    await advanceTime(2 * MINUTE_MS);

    expect(server.requests.slice(requestCount)).toEqual([]);
  });
}
