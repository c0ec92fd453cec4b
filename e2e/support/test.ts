import { test as baseTest, expect } from '@playwright/test';
import { sampleHandles } from '../../dev/testLogins';
import { Phone } from './Phone';
import { buildScratchSettings } from './serverSettings';
import { TestServer } from './TestServer';

interface Fixtures {
  /** Set to false with `test.use` for a database as empty as a new production one. */
  hasSampleSeason: boolean;
  server: TestServer;
  phone: Phone;
  /** Opens another browser, on the test's server unless given another instance. */
  openPhone(server?: TestServer): Promise<Phone>;
}

export const sampleUsers = {
  fan: { handle: sampleHandles.fan },
  premium: { handle: sampleHandles.premium },
  insider: { handle: sampleHandles.insider },
  moderator: { handle: sampleHandles.moderator },
};

/** Gives each test its own server and database, and fails it on any console error or warning. */
export const test = baseTest.extend<Fixtures>({
  hasSampleSeason: [true, { option: true }],

  async server({ hasSampleSeason }, provide) {
    const server = await TestServer.start({
      ...buildScratchSettings().settings,
      LOAD_SAMPLE_SEASON: String(hasSampleSeason),
      DATABASE_TEMPLATE: hasSampleSeason ? String(process.env.E2E_DATABASE_TEMPLATE) : '',
    });
    await provide(server);
    await server.stop();
  },

  async openPhone({ browser, server }, provide) {
    const phones: Phone[] = [];
    await provide(async (instance = server) => {
      const phone = new Phone(await browser.newPage(), instance);
      phones.push(phone);
      return phone;
    });
    const consoleErrors = phones.flatMap(phone => phone.consoleErrors);
    for (const { page } of phones) {
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await page.close();
    }
    expect(consoleErrors).toEqual([]);
  },

  async phone({ openPhone }, provide) {
    await provide(await openPhone());
  },
});

export { expect };
