import { createInMemoryServer } from '@/dev/inMemoryServer/createInMemoryServer';
import type { ApiTransport } from '@/services/api/ApiTransport';

import { startApiServer, type ApiServer } from './startApiServer';

export const PAGE_SIZE = 5;

/** Declares the same tests for the in-memory server and for the real one. */
export function describeEachServer(declareTests: (getTransport: () => ApiTransport) => void): void {
  describe('the in-memory server', () => {
    const { transport } = createInMemoryServer({ pageSize: PAGE_SIZE });
    declareTests(() => transport);
  });

  describe('the real server', () => {
    let api: ApiServer;
    beforeAll(async () => {
      api = await startApiServer({ CHANGES_PAGE_SIZE: String(PAGE_SIZE) });
    });
    afterAll(() => api?.dispose());
    declareTests(() => api.transport);
  });
}
