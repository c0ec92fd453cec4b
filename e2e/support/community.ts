import type { Reply, Thread } from '../../src/api/schema';
import type { TestServer } from './TestServer';

/** Stays under the rate limit of one user. */
const REPLIES_PER_USER = 25;

/** Creates a thread whose replies read "Reply 1", "Reply 2" and so on. */
export async function createLongThread(server: TestServer, replyCount: number, title = 'Roll call') {
  const author = { handle: 'WestStandsWilhelmina' };
  const thread = await server.sendAs<Thread>(author, 'POST', '/boards/tailgate/threads', { title, body: '' });
  const replies: Reply[] = [];
  while (replies.length < replyCount) {
    const { accessToken } = await server.issueTokens({ handle: `replier_${replies.length}` });
    for (let index = 0; index < REPLIES_PER_USER && replies.length < replyCount; index++) {
      const body = `Reply ${replies.length + 1}`;
      replies.push(await server.send('POST', `/threads/${thread.id}/replies`, { body }, accessToken));
    }
  }
  return { path: `/threads/${thread.id}`, replies };
}
