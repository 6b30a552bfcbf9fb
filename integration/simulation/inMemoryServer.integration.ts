import { createInMemoryServer } from '@/dev/inMemoryServer/createInMemoryServer';

import { expectConvergence } from './expectConvergence';

const RUN_COUNT = 1000;
const RUNS_PER_TEST = 100;
const FIRST_SEEDS = Array.from({ length: RUN_COUNT / RUNS_PER_TEST }, (_, i) => i * RUNS_PER_TEST);

test.each(FIRST_SEEDS)('three devices converge and lose no field, from seed %i', async (first) => {
  for (let seed = first; seed < first + RUNS_PER_TEST; seed += 1) {
    await expectConvergence(seed, createInMemoryServer({ pageSize: 3 }).transport);
  }
});
