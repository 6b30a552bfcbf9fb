import { createInMemoryServer } from '@/dev/inMemoryServer/createInMemoryServer';

import { expectConvergence } from './expectConvergence';

const RUNS_PER_TEST = 100;

/** Declares in-memory runs from `startSeed` up to, not including, `endSeed`. */
export function testSeedRange(startSeed: number, endSeed: number): void {
  for (let firstSeed = startSeed; firstSeed < endSeed; firstSeed += RUNS_PER_TEST) {
    test(`three devices converge and lose no field, from seed ${firstSeed}`, async () => {
      for (let seed = firstSeed; seed < firstSeed + RUNS_PER_TEST; seed += 1) {
        await expectConvergence(seed, createInMemoryServer({ pageSize: 3 }).transport);
      }
    });
  }
}
