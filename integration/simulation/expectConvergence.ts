import type { ApiTransport } from '@/services/api/ApiTransport';

import { runSimulation } from './runSimulation';

/** Runs the simulation with `seed`, which a failure's output includes. */
export async function expectConvergence(seed: number, transport: ApiTransport): Promise<void> {
  const result = await runSimulation(seed, transport);
  const [records] = result.recordsByDevice;
  expect({ seed, ...result }).toEqual({
    seed,
    recordsByDevice: [records, records, records],
    pendingChangeCount: 0,
    lostWrites: [],
  });
}
