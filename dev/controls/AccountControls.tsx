import type { Tokens } from '../../src/api/schema';
import { REFRESH_TOKEN_KEY } from '../../src/api/Session';
import { callDevRoute, useDevRoute } from '../devApi';
import { fakeSecureStorage } from '../fakes/secureStorage';
import { sampleHandles } from '../testLogins';

async function signInAs(handle: string): Promise<void> {
  const tokens = await callDevRoute<Tokens>('POST', '/dev/users', { handle });
  // The running app may write its cache until the page unloads, so the previous user's data is cleared last.
  addEventListener('pagehide', () => {
    localStorage.clear();
    void fakeSecureStorage.setItem(REFRESH_TOKEN_KEY, tokens.refreshToken);
  });
  location.assign('/');
}

export default function AccountControls() {
  const lastEmail = useDevRoute<{ emails: { to: string; subject: string }[] }>('/dev/outbox')?.emails.at(-1);
  return (
    <section>
      <h2>Test logins</h2>
      <button onClick={() => signInAs(`rookie_${Date.now() % 100_000}`)}>New fan</button>
      <button onClick={() => signInAs(sampleHandles.fan)}>Fan with history</button>
      <button onClick={() => signInAs(sampleHandles.premium)}>Premium</button>
      <button onClick={() => signInAs(sampleHandles.insider)}>Insider</button>
      <button onClick={() => signInAs(sampleHandles.moderator)}>Moderator</button>
      <p>
        Last emailed code:{' '}
        {lastEmail ? `${/\d{6}/.exec(lastEmail.subject)?.[0]} (${lastEmail.to})` : 'none yet'}
      </p>
    </section>
  );
}
