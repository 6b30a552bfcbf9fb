import { readImportFixture } from '@/dev/testing/readImportFixture';

import { createJsonExport } from './createJsonExport';

it('writes format version 1', () => {
  const { content } = readImportFixture('daypearl-v1.json');
  const { exportedAt, profile, packs, doses, entries, backupAdvice } = JSON.parse(content);
  const addFieldTimestamps = (record) => ({ ...record, fieldUpdatedAt: {} });
  const accountData = {
    profile,
    packs: packs.map(addFieldTimestamps),
    doses: doses.map(addFieldTimestamps),
    entries: entries.map(addFieldTimestamps),
    backupAdvice,
  };
  expect(createJsonExport(accountData, exportedAt)).toBe(content);
});
