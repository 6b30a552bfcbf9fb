import { startApiServer, type ApiServer } from '../support/startApiServer';
import { expectConvergence } from './expectConvergence';

const SEEDS = Array.from({ length: 20 }, (_, seed) => seed);

let api: ApiServer;

beforeAll(async () => {
  api = await startApiServer({ CHANGES_PAGE_SIZE: '3' });
});

afterAll(() => api?.dispose());

test.each(SEEDS)('three devices converge and lose no field, with seed %i', (seed) =>
  expectConvergence(seed, api.transport),
);
