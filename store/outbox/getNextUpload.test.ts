import { buildEntry } from '@/dev/testing/buildEntry';

import { getNextUpload, MAX_BATCH_BYTES } from './getNextUpload';

function buildItem(overrides = {}, note = '') {
  return {
    table: 'entries',
    op: 'upsert',
    payload: buildEntry('2027-02-10', { note }),
    ...overrides,
  };
}

function countBodyBytes(items) {
  return Buffer.byteLength(JSON.stringify({ entries: items.map((item) => item.payload) }));
}

test.each([{ table: 'doses' }, { op: 'delete' }])('a batch ends before %j', (overrides) => {
  const items = [buildItem(), buildItem(), buildItem(overrides), buildItem()];
  expect(getNextUpload(items)).toHaveLength(2);
});

test('an item that cannot be batched goes alone', () => {
  expect(getNextUpload([buildItem({ table: 'packs' }), buildItem()])).toHaveLength(1);
});

test('a batch is as large as the limit in UTF-8 bytes allows', () => {
  const items = Array.from({ length: 100 }, () => buildItem({}, '🌸'.repeat(2000)));
  const batch = getNextUpload(items);
  expect(countBodyBytes(batch)).toBeLessThanOrEqual(MAX_BATCH_BYTES);
  expect(countBodyBytes([...batch, items[0]])).toBeGreaterThan(MAX_BATCH_BYTES);
});
