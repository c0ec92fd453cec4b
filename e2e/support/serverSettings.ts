import { randomUUID } from 'node:crypto';

/** The server's clock at the start of every browser test: a Friday afternoon. */
const START_TIME = '2026-10-16T15:00:00-04:00';

/** Returns the dev server's settings for a free port and a database that is dropped when it stops. */
export function buildScratchSettings() {
  const databaseName = `redcrest_e2e_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres://localhost:5432');
  databaseUrl.pathname = databaseName;
  return {
    databaseName,
    settings: { DATABASE_URL: databaseUrl.href, DROP_DATABASE_ON_EXIT: 'true', PORT: '0', START_TIME },
  };
}
