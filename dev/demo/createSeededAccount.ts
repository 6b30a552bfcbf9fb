import { DAY_MS } from '@/lib/dates/durations';
import { toTimestamp } from '@/lib/dates/timeZone';
import { getEntryId } from '@/lib/records/ids';
import type { ApiTransport } from '@/services/api/ApiTransport';

import type { History } from './createHistory';

export interface AccountSeed extends Partial<History> {
  email: string;
  password: string;
  now: number;
  isSubscribed: boolean;
}

const ENTRY_BATCH_SIZE = 200;

/** Sends JSON and returns the response, whatever its status. */
export function sendJson(
  transport: ApiTransport,
  route: string,
  { body, token }: { body?: object; token?: string },
): Promise<Response> {
  const [method, path] = route.split(' ');
  const headers = { 'Content-Type': 'application/json', Authorization: `Bearer ${token ?? ''}` };
  return transport.fetch(
    new Request(`${transport.baseUrl}${path}`, { method, headers, body: JSON.stringify(body) }),
  );
}

async function readSuccessBody<Body>(response: Response): Promise<Body> {
  if (!response.ok) {
    throw new Error(`Seeding failed with status ${response.status}: ${await response.text()}`);
  }
  return (await response.json()) as Body;
}

/** Registers an account and uploads its records through the API, on either server. */
export async function createSeededAccount(
  transport: ApiTransport,
  seed: AccountSeed,
): Promise<void> {
  const { email, password, now, profile, packs = [], doses = [], entries = [] } = seed;
  const { token, user } = await readSuccessBody<{ token: string; user: { id: string } }>(
    await sendJson(transport, 'POST /auth/register', { body: { email, password } }),
  );

  async function uploadBody(route: string, body: object): Promise<void> {
    await readSuccessBody(await sendJson(transport, route, { body, token }));
  }

  if (seed.isSubscribed) {
    const currentPeriodEnd = toTimestamp(now + 20 * DAY_MS);
    await uploadBody('PUT /dev/entitlement', { status: 'active', currentPeriodEnd });
  }
  if (profile) await uploadBody('PUT /profile', { ...profile, updatedAt: toTimestamp(now) });
  for (const pack of packs) await uploadBody(`PUT /packs/${pack.id}`, pack);
  for (const dose of doses) await uploadBody(`PUT /doses/${dose.id}`, dose);
  for (let offset = 0; offset < entries.length; offset += ENTRY_BATCH_SIZE) {
    const batch = entries
      .slice(offset, offset + ENTRY_BATCH_SIZE)
      .map((entry) => ({ ...entry, id: getEntryId(user.id, entry.date) }));
    await uploadBody('POST /entries/batch', { entries: batch });
  }
}
