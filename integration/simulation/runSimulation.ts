import { createRandom } from '@/dev/demo/createRandom';
import { createNodeCipher } from '@/dev/fakes/createNodeCipher';
import {
  createTestDevice,
  DEFAULT_TEST_NOW,
  stopTestDevices,
  type TestDevice,
} from '@/dev/testing/createTestDevice';
import { HOUR_MS, MINUTE_MS } from '@/lib/dates/durations';
import type { Records } from '@/lib/records/mergeRecords';
import type { ApiTransport } from '@/services/api/ApiTransport';
import { persistState } from '@/store/persistence/thunks';
import { selectPendingChangeCount } from '@/store/sync/selectors';
import { syncNow } from '@/store/sync/thunks';

import { createCredentials } from '../support/createCredentials';
import { createRandomEdit } from './createRandomEdit';
import { createUnreliableTransport } from './createUnreliableTransport';
import { listLostWrites, listNewVersions, type FieldVersion } from './fieldVersions';

const DEVICE_COUNT = 3;
const STEP_COUNT = 30;
const MAX_CLOCK_OFFSET_HOURS = 6;
const MAX_WRITES_BEFORE_CRASH = 4;

interface Participant {
  device: TestDevice;
  /** The writes since the last successful save, which a crash may lose. */
  unsavedWrites: FieldVersion[];
}

export interface SimulationResult {
  recordsByDevice: Records[];
  pendingChangeCount: number;
  lostWrites: FieldVersion[];
}

/** Runs three devices of one account through random edits and faults, then lets them sync. */
export async function runSimulation(seed: number, base: ApiTransport): Promise<SimulationResult> {
  const random = createRandom(seed);
  const transport = createUnreliableTransport(base, random);
  const credentials = createCredentials();
  const allWrites: FieldVersion[] = [];
  const savedWrites: FieldVersion[] = [];

  const participants: Participant[] = [];
  for (let index = 0; index < DEVICE_COUNT; index += 1) {
    const offsetHours = random.getInteger(-MAX_CLOCK_OFFSET_HOURS, MAX_CLOCK_OFFSET_HOURS);
    const device = await createTestDevice({
      transport,
      credentials,
      session: index === 0 ? 'register' : 'signIn',
      now: Date.parse(DEFAULT_TEST_NOW) + offsetHours * HOUR_MS,
      configureServices: (services) => void (services.cipher = createNodeCipher()),
    });
    participants.push({ device, unsavedWrites: [] });
  }

  function editRecord({ device, unsavedWrites }: Participant): void {
    device.services.clock.advance(random.getInteger(0, 2) * MINUTE_MS);
    const previousRecords = device.getState().records;
    device.dispatch(createRandomEdit(random, allWrites.length));
    const writes = listNewVersions(previousRecords, device.getState().records);
    allWrites.push(...writes);
    unsavedWrites.push(...writes);
  }

  async function saveState({ device, unsavedWrites }: Participant): Promise<void> {
    await device.dispatch(persistState());
    savedWrites.push(...unsavedWrites.splice(0));
  }

  async function crashAndRestart(participant: Participant): Promise<void> {
    const { keyValueStorage } = participant.device.services;
    keyValueStorage.failWritesAfter(random.getInteger(0, MAX_WRITES_BEFORE_CRASH));
    await saveState(participant).catch(() => (participant.unsavedWrites = []));
    participant.device.stop();
    keyValueStorage.failWritesAfter(Infinity);
    participant.device = await participant.device.restart();
  }

  async function editDuringSync(participant: Participant): Promise<void> {
    const sync = participant.device.dispatch(syncNow());
    // Each microtask moves the sync on, so the edit lands at a random point of a request.
    for (let count = random.getInteger(0, 80); count > 0; count -= 1) await Promise.resolve();
    editRecord(participant);
    await sync;
  }

  const steps: ((participant: Participant) => unknown)[] = [
    ...Array<typeof editRecord>(4).fill(editRecord),
    editDuringSync,
    saveState,
    crashAndRestart,
    ({ device }) => device.dispatch(syncNow()),
    ({ device }) => device.services.network.setOnline(random.isBelow(0.4)),
    () => transport.deliverDuplicates(),
  ];
  transport.setFaultsEnabled(true);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    await random.pickItem(steps)(random.pickItem(participants));
  }

  transport.setFaultsEnabled(false);
  for (const participant of participants) {
    participant.device.services.network.setOnline(true);
    await saveState(participant);
    await participant.device.dispatch(syncNow());
  }
  await transport.deliverDuplicates();
  await transport.waitUntilIdle();
  for (const { device } of participants) await device.dispatch(syncNow());

  const states = participants.map(({ device }) => device.getState());
  stopTestDevices();
  return {
    recordsByDevice: states.map((state) => state.records),
    pendingChangeCount: states.reduce((sum, state) => sum + selectPendingChangeCount(state), 0),
    lostWrites: states.flatMap((state) => listLostWrites(state.records, savedWrites, allWrites)),
  };
}
