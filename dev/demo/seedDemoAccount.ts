import { getLocalDate } from '@/lib/dates/timeZone';
import type { ApiTransport } from '@/services/api/ApiTransport';

import { createHistory } from './createHistory';
import { createSeededAccount, sendJson } from './createSeededAccount';
import { DEMO_LOGIN } from './demoLogin';

const DEMO_DAY_COUNT = 183;

/** The history is relative to today, so a demo account from an earlier day is replaced. */
export async function seedDemoAccount(
  transport: ApiTransport,
  now: number,
  timeZone: string,
): Promise<void> {
  const response = await sendJson(transport, 'POST /auth/login', { body: DEMO_LOGIN });
  if (response.ok) {
    const { token, user } = (await response.json()) as {
      token: string;
      user: { createdAt: string };
    };
    if (getLocalDate(Date.parse(user.createdAt), timeZone) === getLocalDate(now, timeZone)) return;
    await sendJson(transport, 'DELETE /account', { token });
  }
  const history = createHistory({ now, timeZone, dayCount: DEMO_DAY_COUNT });
  await createSeededAccount(transport, { ...DEMO_LOGIN, ...history, now, isSubscribed: true });
}
