import type { ApiTransport } from '@/services/api/ApiTransport';
import type { Clock } from '@/services/clock/Clock';

import { createInMemoryServer } from '../inMemoryServer/createInMemoryServer';
import { seedDemoAccount } from './seedDemoAccount';

/** Returns a transport to an in-memory server. Requests wait until the demo account exists. */
export function createDemoTransport(clock: Clock): ApiTransport {
  const { transport } = createInMemoryServer({ clock });
  const seeding = seedDemoAccount(transport, clock.getNow(), clock.getTimeZone());
  return {
    baseUrl: transport.baseUrl,
    fetch: (request) => seeding.then(() => transport.fetch(request)),
  };
}
