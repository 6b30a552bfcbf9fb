import { randomUUID } from 'node:crypto';

import type { Credentials } from '@/store/session/thunks';

export function createCredentials(): Credentials {
  return { email: `${randomUUID()}@example.com`, password: 'correct-password' };
}
